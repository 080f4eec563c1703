import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ColorSwatches } from '@/components/ui/ColorSwatches';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Sheet } from '@/components/ui/Sheet';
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
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const trimmedText = text.trim();

  function requestClose(): void {
    if (trimmedText === (annotation.text ?? '')) onClose();
    else setIsConfirmingDiscard(true);
  }

  return (
    <Sheet
      isVisible
      onClose={requestClose}
      title={isNew ? 'New note' : label}
      subtitle={`Page ${annotation.pageIndex + 1}`}
      footer={
        <ButtonRow>
          {isNew ? (
            <Button label="Cancel" variant="secondary" onPress={requestClose} />
          ) : (
            <Button
              label="Delete"
              icon="trash-can-outline"
              variant="secondary"
              onPress={onDelete}
            />
          )}
          <Button
            label="Save"
            isDisabled={isNote && trimmedText === ''}
            onPress={() => onSave({ ...annotation, color, text: trimmedText || null })}
          />
        </ButtonRow>
      }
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
      <ConfirmSheet
        isVisible={isConfirmingDiscard}
        title={isNew ? 'Discard this note?' : 'Discard your changes?'}
        message="What you typed will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
