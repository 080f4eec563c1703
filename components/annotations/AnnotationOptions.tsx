import { type ReactNode, useState } from 'react';

import type { PageLocation } from '@/components/page-surface/types';
import { ColorSwatches } from '@/components/ui/ColorSwatches';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import type { AnnotationType } from '@/lib/model/annotation';

import { ANNOTATION_STYLES } from './annotationStyles';
import { LinePickerSheet } from './LinePickerSheet';
import type { AnnotationEditor } from './useAnnotationEditor';

interface AnnotationOptionsProps {
  type: AnnotationType;
  editor: AnnotationEditor;
  getVisibleCenter: () => PageLocation | undefined;
}

/** The active tool's colours, its alternative to a gesture, and Undo. Two items of a row. */
export function AnnotationOptions(props: AnnotationOptionsProps): ReactNode {
  const { type, editor, getVisibleCenter } = props;
  const [pickerPageIndex, setPickerPageIndex] = useState<number | null>(null);

  function addWithoutGesture(): void {
    const center = getVisibleCenter();
    if (!center) return;
    if (type === 'note') editor.startNote(center);
    else setPickerPageIndex(center.pageIndex);
  }

  return (
    <>
      <ColorSwatches
        label="Colour"
        options={ANNOTATION_STYLES[type].colors}
        value={editor.colorByType[type]}
        onChange={(color) => editor.selectColor(type, color)}
      />
      <Row gap={0}>
        <IconButton
          icon={type === 'note' ? 'plus' : 'playlist-plus'}
          label={type === 'note' ? 'Add a note to this page' : 'Choose a line'}
          onPress={addWithoutGesture}
        />
        <IconButton
          icon="undo"
          label="Undo"
          isDisabled={!editor.canUndo}
          onPress={editor.undoChange}
        />
      </Row>
      {type !== 'note' && pickerPageIndex !== null && (
        <LinePickerSheet
          type={type}
          pageIndex={pickerPageIndex}
          onPick={(geometry) => editor.addMark(pickerPageIndex, geometry)}
          onClose={() => setPickerPageIndex(null)}
        />
      )}
    </>
  );
}
