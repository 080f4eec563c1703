import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';

interface PageJumpFormProps {
  pageCount: number;
  submitLabel?: string;
  onJump: (pageIndex: number) => void;
  onClose: () => void;
}

function PageJumpForm({
  pageCount,
  submitLabel = 'Go',
  onJump,
  onClose,
}: PageJumpFormProps): ReactNode {
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function submitPageNumber(): void {
    const pageNumber = Number(text);
    if (!Number.isInteger(pageNumber) || pageNumber < 1 || pageNumber > pageCount) {
      return setIsInvalid(true);
    }
    onClose();
    onJump(pageNumber - 1);
  }

  return (
    <>
      <TextField
        label="Page number"
        placeholder={`1 to ${pageCount}`}
        error={isInvalid ? `Enter a number from 1 to ${pageCount}` : undefined}
        value={text}
        onChangeText={(value) => {
          setText(value);
          setIsInvalid(false);
        }}
        autoFocus
        inputMode="numeric"
        returnKeyType="go"
        submitBehavior="submit"
        onSubmitEditing={submitPageNumber}
      />
      <Button label={submitLabel} onPress={submitPageNumber} />
    </>
  );
}

export function PageJumpSheet({
  isVisible,
  title = 'Go to page',
  ...formProps
}: PageJumpFormProps & { isVisible: boolean; title?: string }): ReactNode {
  return (
    <Sheet isVisible={isVisible} onClose={formProps.onClose} title={title}>
      <PageJumpForm {...formProps} />
    </Sheet>
  );
}
