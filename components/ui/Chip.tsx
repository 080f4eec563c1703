import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

import { useCardStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const { colors, tones } = useTheme();
  const cardStyle = useCardStyle();
  const color = isSelected ? 'primaryText' : 'text';
  const selectedStyle = { backgroundColor: tones.blue.tint, borderColor: colors.primaryText };
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap={6} style={[cardStyle, styles.chip, isSelected && selectedStyle]}>
        {icon && <Icon name={icon} size={18} color={colors[color]} />}
        <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  label: { flexShrink: 1 },
  chip: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
