import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { getRectStyle } from '@/components/page-surface/getRectStyle';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useCardStyle } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { StateView } from '@/components/ui/StateView';
import { SPACING } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';
import { hasArea, type PageRect } from '@/lib/model/geometry';
import type { DraftMark, RedactionState } from '@/stores/redaction';

import { describeMarks } from './describeRedaction';
import { MARK_COLOR } from './MarkOverlay';

interface MarkListSheetProps {
  draft: RedactionState;
  onJump(mark: DraftMark): void;
  onClose(): void;
}

function describeMark({ term, rect }: DraftMark): string {
  if (term === null) return 'Drawn area';
  return hasArea(rect) ? term : `${term} (hidden text)`;
}

/** A miniature page that shows where the mark is. */
function MarkLocation({ rect }: { rect: PageRect }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.page, { backgroundColor: colors.paper, borderColor: colors.border }]}>
      {hasArea(rect) && <View style={[getRectStyle(rect), styles.mark]} />}
    </View>
  );
}

export function MarkListSheet({ draft, onJump, onClose }: MarkListSheetProps): ReactNode {
  const cardStyle = useCardStyle();
  const marks = [...draft.marks].sort(
    (first, second) => first.pageIndex - second.pageIndex || first.rect.y - second.rect.y,
  );
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title="Marked areas"
      subtitle={marks.length > 0 ? describeMarks(marks) : undefined}
      isScrollable={false}
      footer={
        <ButtonRow>
          <Button
            label="Undo last"
            icon="undo"
            variant="secondary"
            isDisabled={draft.undoStack.length === 0}
            onPress={draft.undo}
          />
          <Button label="Done" onPress={onClose} />
        </ButtonRow>
      }
    >
      <FlatList
        data={marks}
        keyExtractor={(mark) => String(mark.id)}
        contentContainerStyle={styles.list}
        windowSize={3}
        ListEmptyComponent={
          <StateView
            icon="selection-drag"
            tone="rose"
            title="Nothing marked"
            message="Drag on a page, or search for what to hide."
          />
        }
        renderItem={({ item: mark }) => (
          <View style={cardStyle}>
            <ListRow
              title={`Page ${mark.pageIndex + 1}`}
              subtitle={describeMark(mark)}
              leading={<MarkLocation rect={mark.rect} />}
              onPress={() => onJump(mark)}
              trailing={
                <IconButton
                  icon="trash-can-outline"
                  label={`Delete ${describeMark(mark)} on page ${mark.pageIndex + 1}`}
                  color="textSecondary"
                  onPress={() => draft.deleteMark(mark.id)}
                />
              }
            />
          </View>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  page: { width: 30, height: 40, borderWidth: 1, borderRadius: 3, overflow: 'hidden' },
  mark: { minWidth: 4, minHeight: 3, backgroundColor: MARK_COLOR },
});
