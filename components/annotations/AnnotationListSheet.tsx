import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { StateView } from '@/components/ui/StateView';
import { SPACING } from '@/context/theme';
import type { Annotation } from '@/lib/model/annotation';
import { formatCount } from '@/lib/text/format';

import { AnnotationRow } from './AnnotationRow';
import type { AnnotationEditor } from './useAnnotationEditor';

interface AnnotationListSheetProps {
  isVisible: boolean;
  editor: AnnotationEditor;
  onJump: (annotation: Annotation) => void;
  onClose: () => void;
}

export function AnnotationListSheet(props: AnnotationListSheetProps): ReactNode {
  const { isVisible, editor, onJump, onClose } = props;
  const { annotations } = editor;

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="Annotations"
      subtitle={annotations.length > 0 ? formatCount(annotations.length, 'annotation') : undefined}
      isScrollable={false}
      footer={
        editor.canUndo && (
          <Button
            label="Undo last change"
            icon="undo"
            variant="secondary"
            onPress={editor.undoChange}
          />
        )
      }
    >
      <FlatList
        data={annotations}
        contentContainerStyle={styles.list}
        windowSize={3}
        ListEmptyComponent={
          <StateView
            icon="marker"
            tone="amber"
            title="No annotations yet"
            message="Choose Highlight, Underline or Note, then mark the page."
          />
        }
        renderItem={({ item: annotation }) => (
          <AnnotationRow
            annotation={annotation}
            onJump={() => {
              onClose();
              onJump(annotation);
            }}
            onEdit={() => editor.editAnnotation(annotation)}
            onDelete={() => editor.applyChange({ before: annotation, after: null })}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });
