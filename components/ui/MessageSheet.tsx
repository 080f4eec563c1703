import type { ReactNode } from 'react';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface MessageSheetProps extends Omit<SheetProps, 'footer' | 'children'> {
  message: string;
  closeLabel: string;
}

/** Like `ConfirmSheet`, when there is nothing to decide. */
export function MessageSheet({ message, closeLabel, ...sheetProps }: MessageSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps} footer={<Button label={closeLabel} onPress={sheetProps.onClose} />}>
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
