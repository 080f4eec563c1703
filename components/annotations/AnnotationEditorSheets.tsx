import type { ReactNode } from 'react';

import { FailureSheet } from '@/components/job/FailureSheet';
import type { Annotation } from '@/lib/model/annotation';
import { showToast } from '@/stores/toast';

import { AnnotationEditSheet } from './AnnotationEditSheet';
import { ANNOTATION_STYLES } from './annotationStyles';
import type { AnnotationEditor } from './useAnnotationEditor';

/** The edit sheet stays open until its change is stored, so a failed save loses no typed text. */
export function AnnotationEditorSheets({ editor }: { editor: AnnotationEditor }): ReactNode {
  const { editedAnnotation, failure, applyChange } = editor;
  const before = editor.annotations.find(({ id }) => id === editedAnnotation?.id) ?? null;
  const closeSheet = (): void => editor.editAnnotation(null);

  function finishDeletion(annotation: Annotation): void {
    closeSheet();
    showToast(`${ANNOTATION_STYLES[annotation.type].label} deleted`, {
      label: 'Undo',
      onPress: () => applyChange({ before: null, after: annotation }),
    });
  }

  return (
    <>
      {editedAnnotation && (
        <AnnotationEditSheet
          key={editedAnnotation.id}
          annotation={editedAnnotation}
          isNew={before === null}
          onSave={(after) => applyChange({ before, after }, closeSheet)}
          onDelete={() =>
            applyChange({ before, after: null }, () => finishDeletion(editedAnnotation))
          }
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
