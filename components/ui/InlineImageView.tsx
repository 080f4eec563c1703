import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { InlineImage } from '@/lib/graphics/inlineImage';

interface InlineImageViewProps {
  image: InlineImage;
  accessibilityLabel?: string;
}

/** Fits the image into its parent. It is never cached: it may be a signature. */
export function InlineImageView({ image, accessibilityLabel }: InlineImageViewProps): ReactElement {
  return (
    <Image
      source={{ uri: image.dataUri }}
      cachePolicy="none"
      contentFit="contain"
      allowDownscaling={false}
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%', pointerEvents: 'none' },
});
