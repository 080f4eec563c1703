import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { FONT_FAMILY, type ColorName, type Tone } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variantStyles;
  color?: ColorName;
  /** Overrides `color`. */
  tone?: Tone;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  tone,
  isCentered,
  style,
  'aria-live': liveRegion,
  ...props
}: TextProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <NativeText
      {...props}
      // React Native translates `aria-live` for a View, but not for a Text.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      style={[
        variantStyles[variant],
        { color: tone ? tones[tone].text : colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create({
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILY.semibold, fontSize: 12, lineHeight: 16 },
  toolbar: { fontFamily: FONT_FAMILY.medium, fontSize: 12, lineHeight: 16 },
});

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
