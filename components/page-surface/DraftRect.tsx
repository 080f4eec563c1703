import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PageRect } from '@/lib/model/geometry';

import { getRectStyle } from './getRectStyle';

/** The rectangle that follows a drawing finger. `color` is `#RRGGBB`. */
export function DraftRect({ rect, color }: { rect: PageRect; color: string }): ReactNode {
  const colorStyle = { borderWidth: 1.5, borderColor: color, backgroundColor: `${color}26` };
  return <View style={[getRectStyle(rect), colorStyle]} />;
}
