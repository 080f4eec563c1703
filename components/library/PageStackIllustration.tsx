import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { RADIUS, type Tone } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

interface PageStackIllustrationProps {
  icon: IconName;
  tone: Tone;
}

/** Three fanned pages, for empty lists. */
export function PageStackIllustration({ icon, tone }: PageStackIllustrationProps): ReactNode {
  const { colors, tones } = useTheme();
  const toneColors = tones[tone];
  const backPageStyle = { backgroundColor: toneColors.tint, borderColor: toneColors.tint };
  return (
    <View style={styles.stack}>
      <View style={[styles.page, styles.leftPage, backPageStyle]} />
      <View style={[styles.page, styles.rightPage, backPageStyle]} />
      <View
        style={[
          styles.page,
          styles.frontPage,
          { backgroundColor: colors.surfaceRaised, borderColor: toneColors.tint },
        ]}
      >
        <Icon name={icon} size={40} color={toneColors.icon} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { width: 160, height: 128, alignItems: 'center' },
  page: { position: 'absolute', width: 88, height: 114, borderWidth: 1, borderRadius: RADIUS.md },
  leftPage: { transform: [{ translateX: -20 }, { translateY: 8 }, { rotate: '-11deg' }] },
  rightPage: { transform: [{ translateX: 20 }, { translateY: 8 }, { rotate: '10deg' }] },
  frontPage: {
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 6px 16px rgba(15, 23, 42, 0.12)',
  },
});
