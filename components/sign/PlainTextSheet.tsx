import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/hooks/useServices';
import { createPlainTextMark } from '@/lib/features/sign/createTypedMark';
import type { TypedMark } from '@/lib/features/sign/signatureMark';
import { NO_VISIBLE_TEXT_MESSAGE } from '@/lib/graphics/textImage';
import { describeError } from '@/lib/model/describeError';

interface PlainTextSheetProps {
  /** Null to add a new text. */
  editedMark: TypedMark | null;
  onDone(mark: TypedMark): void;
  onClose(): void;
}

const MAX_PLAIN_TEXT_LENGTH = 120;

export function PlainTextSheet({ editedMark, onDone, onClose }: PlainTextSheetProps): ReactElement {
  const { graphics } = useServices();
  const initialText = editedMark?.measuredText.text ?? '';
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitText(): void {
    createPlainTextMark(graphics, text).then(
      (mark) => (mark ? onDone(mark) : setErrorMessage(NO_VISIBLE_TEXT_MESSAGE)),
      (error: unknown) => setErrorMessage(describeError(error).message),
    );
  }

  return (
    <FormSheet
      title={editedMark ? 'Edit text' : 'Add text'}
      hasUnsavedText={text !== initialText}
      onClose={onClose}
      submitButton={
        <Button
          label={editedMark ? 'Save' : 'Add'}
          isDisabled={text.trim() === ''}
          onPress={submitText}
        />
      }
    >
      <TextField
        label="Text to place"
        isLabelHidden
        placeholder="A name, an address or a place"
        value={text}
        onChangeText={(typedText) => {
          setText(typedText);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={submitText}
        error={errorMessage}
        maxLength={MAX_PLAIN_TEXT_LENGTH}
        hasCounter
        autoFocus
        autoComplete="off"
        importantForAutofill="no"
        returnKeyType="done"
      />
    </FormSheet>
  );
}
