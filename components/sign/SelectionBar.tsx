import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useOpenDocument } from '@/context/documentSession';
import { SPACING, TOUCH_TARGET_SIZE } from '@/context/theme';
import { playSelectionHaptic } from '@/hooks/haptics';
import type { TypedMark } from '@/lib/features/sign/signatureMark';
import { formatCount } from '@/lib/text/format';
import type { EditablePlacement, SignStore } from '@/stores/signStore';

import { MARK_ROLES } from './markRoles';

interface SelectionBarProps {
  store: SignStore;
  onEditText(mark: TypedMark): void;
}

function describePages(placements: EditablePlacement[], pageCount: number): string {
  if (placements.some(({ isOnAllPages }) => isOnAllPages)) return `On all ${pageCount} pages`;
  const pageNumbers = [...new Set(placements.map(({ pageIndex }) => pageIndex + 1))];
  return pageNumbers.length === 1 ? `On page ${pageNumbers[0]}` : `On ${pageNumbers.length} pages`;
}

/** The selected mark and its actions, or a summary of all marks when none is selected. */
export function SelectionBar({ store, onEditText }: SelectionBarProps): ReactElement {
  const { pageCount } = useOpenDocument().document;
  const { placements, selectedId, toggleAllPages } = useStore(store);
  const selected = placements.find(({ id }) => id === selectedId);
  const isPlainText = selected?.role === 'text' || selected?.role === 'date';
  const editableMark = isPlainText && selected.mark.kind === 'typed' ? selected.mark : null;

  function describeSelection(): { title: string; detail: string } {
    if (selected) {
      return {
        title: MARK_ROLES[selected.role].label,
        detail: describePages([selected], pageCount),
      };
    }
    if (placements.length === 0) return { title: 'No marks yet', detail: 'Choose one below' };
    const title = formatCount(placements.length, 'mark');
    return { title, detail: `${describePages(placements, pageCount)}. Tap a mark to change it.` };
  }

  const { title, detail } = describeSelection();
  return (
    <Row gap={SPACING.sm} style={styles.bar}>
      <View accessible aria-live="polite" style={styles.summary}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
      {editableMark && (
        <Chip label="Edit" icon="pencil-outline" onPress={() => onEditText(editableMark)} />
      )}
      {selected && pageCount > 1 && (
        <Chip
          label="All pages"
          icon={selected.isOnAllPages ? 'check' : 'content-copy'}
          isSelected={selected.isOnAllPages}
          onPress={() => {
            playSelectionHaptic();
            toggleAllPages(selected.id);
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { minHeight: TOUCH_TARGET_SIZE }, summary: { flex: 1 } });
