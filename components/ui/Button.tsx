import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE, type ColorName } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const COLORS_BY_VARIANT: Record<ButtonVariant, ButtonColors> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'text', fill: 'background', border: 'border' },
  danger: { content: 'onPrimary', fill: 'dangerFill' },
  text: { content: 'primaryText' },
};

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  if (!isDisabled) return COLORS_BY_VARIANT[variant];
  return { content: 'outline', fill: variant === 'text' ? undefined : 'surfaceMuted' };
}

interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled = false,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, fill, border } = getButtonColors(variant, isDisabled);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'text' && styles.textButton,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      {icon && <Icon name={icon} size={20} color={colors[content]} />}
      <Text variant="label" color={content} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  textButton: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE },
  label: { flexShrink: 1 },
});
