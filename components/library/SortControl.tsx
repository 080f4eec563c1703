import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/context/theme';
import { useSettings } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';
import type { DocumentSortOrder } from '@/lib/model/document';

const SORT_OPTIONS: { value: DocumentSortOrder; label: string; icon: IconName }[] = [
  { value: 'date', label: 'Newest first', icon: 'clock-outline' },
  { value: 'name', label: 'Name, A to Z', icon: 'sort-alphabetical-ascending' },
  { value: 'size', label: 'Largest first', icon: 'database-outline' },
];

export function SortControl(): ReactNode {
  const { colors } = useTheme();
  const { settings, updateSettings } = useSettings();
  const [isChoosing, setIsChoosing] = useState(false);
  const label = SORT_OPTIONS.find(({ value }) => value === settings.sortOrder)?.label;
  return (
    <>
      <Touchable
        aria-label={`Sort: ${label}`}
        onPress={() => setIsChoosing(true)}
        style={styles.button}
      >
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Icon name="chevron-down" size={18} color={colors.textSecondary} />
      </Touchable>
      <MenuSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title="Sort documents"
        items={SORT_OPTIONS.map((option) => ({
          ...option,
          isSelected: option.value === settings.sortOrder,
          onPress: () => updateSettings({ sortOrder: option.value }),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: SPACING.md,
  },
});
