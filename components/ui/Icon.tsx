import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control around an icon carries the label. */
export function Icon({ name, size = 24, color }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colors.text} />
  );
}
