import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING, type Tone } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';
import { PASSWORD_STRENGTHS, type PasswordStrength } from '@/lib/features/protect/passwordStrength';
import { MIN_PASSWORD_LENGTH } from '@/lib/model/limits';

const APPEARANCE_BY_STRENGTH: Record<PasswordStrength, { label: string; tone: Tone }> = {
  weak: { label: 'Weak', tone: 'red' },
  fair: { label: 'Fair', tone: 'amber' },
  good: { label: 'Good', tone: 'green' },
  strong: { label: 'Strong', tone: 'green' },
};
const TOO_SHORT_APPEARANCE = {
  label: `At least ${MIN_PASSWORD_LENGTH} characters`,
  tone: 'slate',
} as const;

/** `strength` is null while the password is too short to rate. */
export function StrengthMeter({ strength }: { strength: PasswordStrength | null }): ReactElement {
  const { colors, tones } = useTheme();
  const { label, tone } = strength ? APPEARANCE_BY_STRENGTH[strength] : TOO_SHORT_APPEARANCE;
  const filledCount = strength ? PASSWORD_STRENGTHS.indexOf(strength) + 1 : 0;

  return (
    <Row accessible aria-label={strength ? `Strength: ${label}` : label} aria-live="polite">
      <Row gap={SPACING.xs} style={styles.segments}>
        {PASSWORD_STRENGTHS.map((level, index) => (
          <View
            key={level}
            style={[
              styles.segment,
              { backgroundColor: index < filledCount ? tones[tone].icon : colors.border },
            ]}
          />
        ))}
      </Row>
      <Text variant={strength ? 'captionStrong' : 'caption'} tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  segments: { flex: 1 },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill },
});
