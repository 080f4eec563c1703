import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatPageList } from '@/lib/text/format';

interface UnsearchablePagesSheetProps {
  pageIndexes: number[];
  onShowPage(pageIndex: number): void;
  onExport(): void;
  onClose(): void;
}

export function UnsearchablePagesSheet({
  pageIndexes,
  onShowPage,
  onExport,
  onClose,
}: UnsearchablePagesSheetProps): ReactNode {
  const [firstPageIndex = 0] = pageIndexes;
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title="Not every page was searched"
      leading={<IconTile icon="alert-outline" tone="amber" />}
      footer={
        <ButtonRow>
          <Button label="Export anyway" variant="secondary" onPress={onExport} />
          <Button
            label={`Show page ${firstPageIndex + 1}`}
            onPress={() => onShowPage(firstPageIndex)}
          />
        </ButtonRow>
      }
    >
      <Text color="textSecondary">
        {`Sheaf couldn't read the text on ${formatPageList(pageIndexes)}. Anything private there stays visible unless you mark it yourself.`}
      </Text>
    </Sheet>
  );
}
