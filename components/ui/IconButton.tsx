import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, TOUCH_TARGET_SIZE, type ColorName } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by TalkBack. */
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
  isSelected?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isDisabled,
  isSelected,
}: IconButtonProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSelected && { backgroundColor: tones.blue.tint },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={colors[isSelected ? 'primaryText' : color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  disabled: { opacity: 0.35 },
});
