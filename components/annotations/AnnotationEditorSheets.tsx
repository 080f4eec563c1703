import type { ReactNode } from 'react';

import { FailureSheet } from '@/components/job/FailureSheet';

import { AnnotationEditSheet } from './AnnotationEditSheet';
import type { AnnotationEditor } from './useAnnotationEditor';

/** The edit sheet stays open until its change is stored, so a failed save loses no typed text. */
export function AnnotationEditorSheets({ editor }: { editor: AnnotationEditor }): ReactNode {
  const { editedAnnotation, failure, applyChange } = editor;
  const before = editor.annotations.find(({ id }) => id === editedAnnotation?.id) ?? null;
  const closeSheet = (): void => editor.editAnnotation(null);

  return (
    <>
      {editedAnnotation && (
        <AnnotationEditSheet
          key={editedAnnotation.id}
          annotation={editedAnnotation}
          isNew={before === null}
          onSave={(after) => applyChange({ before, after }, closeSheet)}
          onDelete={() => applyChange({ before, after: null }, closeSheet)}
          onClose={closeSheet}
        />
      )}
      {failure && (
        <FailureSheet
          error={failure.error}
          subtitle={failure.summary}
          onRetry={failure.retry}
          onClose={failure.dismiss}
        />
      )}
    </>
  );
}
