import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconName;
  onPress(): void;
  isDestructive?: boolean;
  /** When defined, the item is one option of a single choice. */
  isSelected?: boolean;
}

interface MenuSheetProps extends Pick<
  SheetProps,
  'isVisible' | 'onClose' | 'title' | 'subtitle' | 'leading'
> {
  items: MenuItem[];
}

/** Choosing an item calls `onClose`, then the item's `onPress`. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Sheet {...sheetProps}>
      <View>
        {items.map(({ label, description, icon, onPress, isDestructive, isSelected }) => (
          <Touchable
            key={label}
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-label={label}
            aria-checked={isSelected}
            accessibilityHint={description}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
            style={styles.item}
          >
            <Icon name={icon} color={isDestructive ? colors.danger : colors.textSecondary} />
            <View style={styles.labels}>
              <Text
                variant={isSelected ? 'label' : 'body'}
                color={isDestructive ? 'danger' : 'text'}
              >
                {label}
              </Text>
              {description ? (
                <Text variant="caption" color="textSecondary">
                  {description}
                </Text>
              ) : null}
            </View>
            {isSelected && <Icon name="check" color={colors.primaryText} />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  labels: { flex: 1 },
});
