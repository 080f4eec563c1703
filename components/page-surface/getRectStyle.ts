import type { DimensionValue } from 'react-native';

import type { PageRect } from '@/lib/model/geometry';

type RectStyle = { position: 'absolute' } & Record<
  'left' | 'top' | 'width' | 'height',
  DimensionValue
>;

/** Positions a child of a page over `rect`, at any zoom. */
export function getRectStyle({ x, y, w, h }: PageRect): RectStyle {
  return {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${w * 100}%`,
    height: `${h * 100}%`,
  };
}
