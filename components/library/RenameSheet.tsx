import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { useLibrary } from '@/hooks/useLibrary';
import { useRefreshLibrary } from '@/hooks/useRefreshLibrary';
import { renameDocument } from '@/lib/features/library/renameDocument';
import type { Document } from '@/lib/model/document';
import { MAX_TITLE_LENGTH } from '@/lib/model/limits';

interface RenameSheetProps {
  document: Document;
  onClose(): void;
}

export function RenameSheet({ document, onClose }: RenameSheetProps): ReactNode {
  const library = useLibrary();
  const refreshLibrary = useRefreshLibrary();
  const [title, setTitle] = useState(document.title);
  const [hasFailed, setHasFailed] = useState(false);
  const isBlank = title.trim() === '';

  async function saveTitle(): Promise<void> {
    if (isBlank) return;
    try {
      await renameDocument(library, document.id, title);
      await refreshLibrary();
      onClose();
    } catch {
      setHasFailed(true);
    }
  }

  const saveError = hasFailed ? "The title couldn't be saved. Try again." : null;
  return (
    <FormSheet
      title="Rename"
      hasUnsavedText={!isBlank && title !== document.title}
      submitButton={<Button label="Save" isDisabled={isBlank} onPress={saveTitle} />}
      onClose={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        hasCounter
        label="Title"
        value={title}
        onChangeText={setTitle}
        maxLength={MAX_TITLE_LENGTH}
        error={isBlank ? 'Enter a title' : saveError}
        returnKeyType="done"
        onSubmitEditing={saveTitle}
      />
    </FormSheet>
  );
}
