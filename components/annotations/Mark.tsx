import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRectStyle } from '@/components/page-surface/getRectStyle';
import {
  getMarkRects,
  HIGHLIGHT_OPACITY,
  type MarkGeometry,
} from '@/lib/features/annotations/annotationAppearance';
import type { PageSize } from '@/lib/model/geometry';

interface MarkProps {
  geometry: MarkGeometry;
  color: string;
  pageSize: PageSize;
}

/** A highlight or an underline. Its views must be siblings of the page image to blend with it. */
export function Mark({ geometry, color, pageSize }: MarkProps): ReactNode {
  return getMarkRects(geometry, pageSize).map((rect, index) => (
    <View
      key={index}
      testID={`${geometry.type}-line`}
      style={[
        getRectStyle(rect),
        { backgroundColor: color },
        geometry.type === 'highlight' && styles.highlight,
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  highlight: { opacity: HIGHLIGHT_OPACITY, mixBlendMode: 'multiply' },
});
