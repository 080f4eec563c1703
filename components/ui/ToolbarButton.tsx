import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isSelected?: boolean;
  isDisabled?: boolean;
}

/** An icon over its label. The buttons of a row share the width that their labels leave. */
export function ToolbarButton({
  icon,
  label,
  onPress,
  isSelected,
  isDisabled,
}: ToolbarButtonProps): ReactNode {
  const { colors, tones } = useTheme();
  const color = isSelected ? 'primaryText' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <View style={[styles.indicator, isSelected && { backgroundColor: tones.blue.tint }]}>
        <Icon name={icon} color={colors[color]} />
      </View>
      <Text variant="toolbar" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  indicator: { paddingHorizontal: SPACING.lg, paddingVertical: 3, borderRadius: RADIUS.pill },
  disabled: { opacity: 0.35 },
});
