import type { Annotation } from '@/lib/model/annotation';
import { hasIntersection, inflateRect, type PagePoint } from '@/lib/model/geometry';

const TAP_TOLERANCES = [0, 0.015];

/** Returns the topmost highlight or underline under `point`, or else one that is close to it. */
export function findMarkAt(annotations: Annotation[], point: PagePoint): Annotation | undefined {
  return TAP_TOLERANCES.map((tolerance) => {
    const area = inflateRect({ ...point, w: 0, h: 0 }, { w: tolerance, h: tolerance });
    return annotations.findLast(({ lineRects }) =>
      lineRects.some((rect) => hasIntersection(rect, area)),
    );
  }).find((annotation) => annotation !== undefined);
}
