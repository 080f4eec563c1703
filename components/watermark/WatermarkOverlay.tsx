import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DisplayedPage } from '@/components/page-surface/types';
import { InlineImageView } from '@/components/ui/InlineImageView';
import { layOutWatermark } from '@/lib/features/watermark/layOutWatermark';
import type { WatermarkSpec } from '@/lib/features/watermark/watermarkSpec';
import type { TextPreview } from '@/lib/graphics/textImage';

interface WatermarkOverlayProps {
  page: DisplayedPage;
  textPreview: TextPreview;
  spec: WatermarkSpec;
}

export function WatermarkOverlay({ page, textPreview, spec }: WatermarkOverlayProps): ReactElement {
  const { measuredText, preview } = textPreview;
  const layout = layOutWatermark(page.size, measuredText.inkRect, spec);
  const dpPerPoint = page.widthDp / page.size.widthPt;
  const width = layout.widthPt * dpPerPoint;
  const height = layout.heightPt * dpPerPoint;

  return (
    <View
      testID="watermark-preview"
      style={[
        styles.watermark,
        {
          width,
          height,
          left: (page.widthDp - width) / 2,
          top: (page.heightDp - height) / 2,
          opacity: spec.opacity,
          transform: [{ rotate: `${-layout.angleRadians}rad` }],
        },
      ]}
    >
      <InlineImageView image={preview} accessibilityLabel={`Watermark: ${measuredText.text}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  watermark: { position: 'absolute', pointerEvents: 'none' },
});
