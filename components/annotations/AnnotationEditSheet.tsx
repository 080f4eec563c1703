import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ColorSwatches } from '@/components/ui/ColorSwatches';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import type { Annotation } from '@/lib/model/annotation';
import { MAX_NOTE_LENGTH } from '@/lib/model/limits';

import { ANNOTATION_STYLES } from './annotationStyles';

interface AnnotationEditSheetProps {
  annotation: Annotation;
  isNew: boolean;
  onSave: (annotation: Annotation) => void;
  onDelete: () => void;
  onClose: () => void;
}

export function AnnotationEditSheet(props: AnnotationEditSheetProps): ReactNode {
  const { annotation, isNew, onSave, onDelete, onClose } = props;
  const { label, colors } = ANNOTATION_STYLES[annotation.type];
  const isNote = annotation.type === 'note';
  const [text, setText] = useState(annotation.text ?? '');
  const [color, setColor] = useState(annotation.color);
  const trimmedText = text.trim();

  const deleteButton = (
    <Button label="Delete" icon="trash-can-outline" variant="secondary" onPress={onDelete} />
  );

  return (
    <FormSheet
      title={isNew ? 'New note' : label}
      subtitle={`Page ${annotation.pageIndex + 1}`}
      hasUnsavedText={trimmedText !== (annotation.text ?? '')}
      discardTitle={isNew ? 'Discard this note?' : undefined}
      secondaryButton={isNew ? undefined : deleteButton}
      submitButton={
        <Button
          label="Save"
          isDisabled={isNote && trimmedText === ''}
          onPress={() => onSave({ ...annotation, color, text: trimmedText || null })}
        />
      }
      onClose={onClose}
    >
      {isNote && (
        <TextField
          label="Note text"
          isLabelHidden
          placeholder="Write a note"
          value={text}
          onChangeText={setText}
          maxLength={MAX_NOTE_LENGTH}
          hasCounter
          multiline
          autoFocus={isNew}
        />
      )}
      <ColorSwatches label="Colour" options={colors} value={color} onChange={setColor} />
    </FormSheet>
  );
}
