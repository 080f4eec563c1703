import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useOpenDocument } from '@/context/documentSession';
import { SPACING, TOUCH_TARGET_SIZE } from '@/context/theme';
import { playSelectionHaptic } from '@/hooks/haptics';
import type { RedactionState } from '@/stores/redaction';

import { describeMarks } from './describeRedaction';
import type { TermSearcher } from './useTermSearch';

/** Says what is marked and how to mark, or offers to repeat the selected mark. */
function MarkSummary({ draft }: { draft: RedactionState }): ReactNode {
  const { pageCount } = useOpenDocument();
  const selectedMark = draft.marks.find((mark) => mark.id === draft.selectedMarkId);
  if (draft.marks.length === 0) {
    return (
      <TitleBlock
        title="Drag on the page to mark an area"
        subtitle="Use two fingers to scroll and zoom"
      />
    );
  }
  if (!selectedMark || pageCount === 1) {
    return (
      <TitleBlock title={describeMarks(draft.marks)} subtitle="One finger marks, two scroll" />
    );
  }
  return (
    <View style={styles.repeatAction}>
      <Chip
        icon="content-duplicate"
        label="Repeat on all pages"
        onPress={() => {
          playSelectionHaptic();
          draft.repeatMark(selectedMark, pageCount);
        }}
      />
    </View>
  );
}

interface RedactFooterProps {
  draft: RedactionState;
  searcher: TermSearcher;
  onReview(): void;
  onExport(): void;
}

export function RedactFooter({
  draft,
  searcher,
  onReview,
  onExport,
}: RedactFooterProps): ReactNode {
  const { marks, searches } = draft;
  // Export is not offered over a typed term that has no marks yet: the copy would still show it.
  if (searcher.isPending) {
    return (
      <Button
        label="Mark every match"
        icon="magnify"
        onPress={() => searcher.markTerms([searcher.query.trim()])}
      />
    );
  }
  return (
    <>
      <Row gap={0} style={styles.summary}>
        <MarkSummary draft={draft} />
        {marks.length > 0 && (
          <View style={styles.reviewButton}>
            <Button label="Review list" variant="text" onPress={onReview} />
          </View>
        )}
      </Row>
      <Button
        label="Export redacted copy"
        icon="check"
        isDisabled={marks.length === 0 && searches.length === 0}
        onPress={onExport}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: TOUCH_TARGET_SIZE, marginTop: -SPACING.xs },
  repeatAction: { flex: 1, alignItems: 'flex-start' },
  // Aligns the button's label, not its padding, with the screen's margin.
  reviewButton: { marginRight: -SPACING.md },
});
