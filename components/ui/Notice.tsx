import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, type Tone } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

type NoticeKind = 'info' | 'warning' | 'error' | 'success';

const APPEARANCE_BY_KIND: Record<NoticeKind, { icon: IconName; tone: Tone }> = {
  info: { icon: 'information-outline', tone: 'blue' },
  warning: { icon: 'alert-outline', tone: 'amber' },
  error: { icon: 'alert-circle-outline', tone: 'red' },
  success: { icon: 'check-circle-outline', tone: 'green' },
};

interface NoticeProps {
  kind?: NoticeKind;
  children: ReactNode;
}

export function Notice({ kind = 'info', children }: NoticeProps): ReactNode {
  const { icon, tone } = APPEARANCE_BY_KIND[kind];
  const toneColors = useTheme().tones[tone];
  return (
    <Row
      style={[styles.notice, { backgroundColor: toneColors.tint, borderColor: toneColors.tint }]}
    >
      <Icon name={icon} size={20} color={toneColors.icon} />
      <Text variant="caption" aria-live="polite" style={styles.text}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  text: { flex: 1, paddingTop: 1 },
});
