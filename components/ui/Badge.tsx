import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, type Tone } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const toneColors = useTheme().tones[tone];
  return (
    <Row gap={SPACING.xs} style={[styles.badge, { backgroundColor: toneColors.tint }]}>
      {icon && <Icon name={icon} size={14} color={toneColors.text} />}
      <Text variant="badge" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
