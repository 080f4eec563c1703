import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EditableBox } from '@/components/page-surface/EditableBox';
import type { DisplayedPage } from '@/components/page-surface/types';
import { hasArea } from '@/lib/model/geometry';
import type { RedactionState } from '@/stores/redaction';

/** The same in both themes, because it lies on the page. */
export const MARK_COLOR = '#E11D48';

interface MarkOverlayProps {
  page: DisplayedPage;
  draft: RedactionState;
}

/** The marks of one page. They are translucent, so that the user sees what each covers. */
export function MarkOverlay({ page, draft }: MarkOverlayProps): ReactNode {
  return draft.marks
    .filter((mark) => mark.pageIndex === page.pageIndex && hasArea(mark.rect))
    .map(({ id, rect, term }) => (
      <EditableBox
        key={id}
        page={page}
        rect={rect}
        label={term === null ? 'Marked area' : `Marked area over ${term}`}
        color={MARK_COLOR}
        isSelected={id === draft.selectedMarkId}
        onSelect={() => draft.selectMark(id)}
        onChange={(newRect) => draft.setMarkRect(id, newRect)}
        onDelete={() => draft.deleteMark(id)}
      >
        <View style={styles.mark} />
      </EditableBox>
    ));
}

const styles = StyleSheet.create({
  // The border lies outside the mark, so that small text stays legible.
  mark: {
    position: 'absolute',
    inset: -1,
    borderWidth: 1,
    borderColor: MARK_COLOR,
    backgroundColor: `${MARK_COLOR}33`,
  },
});
