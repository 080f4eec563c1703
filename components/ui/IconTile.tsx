import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

const DIMENSIONS_BY_SIZE = {
  small: { side: 36, iconSize: 20, borderRadius: 10 },
  medium: { side: 44, iconSize: 24, borderRadius: 12 },
  large: { side: 64, iconSize: 32, borderRadius: 16 },
};

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: keyof typeof DIMENSIONS_BY_SIZE;
}

export function IconTile({ icon, tone, size = 'medium' }: IconTileProps): ReactNode {
  const toneColors = useTheme().tones[tone];
  const { side, iconSize, borderRadius } = DIMENSIONS_BY_SIZE[size];
  return (
    <View
      style={[
        styles.tile,
        { width: side, height: side, borderRadius, backgroundColor: toneColors.tint },
      ]}
    >
      <Icon name={icon} size={iconSize} color={toneColors.icon} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
