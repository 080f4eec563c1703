import { LAYOUT_FONT_SIZE_PX } from '@/lib/graphics/textImage';
import {
  centerRect,
  getRectCenter,
  hasIntersection,
  type PagePoint,
  type PageRect,
  type PageSize,
  type PixelSize,
} from '@/lib/model/geometry';

import type { SignatureMark } from './signatureMark';

export type MarkRole = 'signature' | 'initials' | 'date' | 'text' | 'tick';

/** The sizes below suit an A4 page, and scale with the page's short side. */
const A4_SHORT_SIDE_PT = 595;
const PLAIN_TEXT_FONT_SIZE_PT = 12;
const MAX_INITIAL_SIZE_BY_ROLE: Record<MarkRole, PageSize> = {
  signature: { widthPt: 180, heightPt: 56 },
  initials: { widthPt: 52, heightPt: 30 },
  date: { widthPt: 520, heightPt: 30 },
  text: { widthPt: 520, heightPt: 30 },
  tick: { widthPt: 18, heightPt: 18 },
};
const MARK_GAP = 0.02;

/** Returns the largest rectangle with the aspect ratio of `markSize` that is centred in `rect`. */
export function fitMarkRect(markSize: PixelSize, rect: PageRect, pageSize: PageSize): PageRect {
  const w = markSize.widthPx / pageSize.widthPt;
  const h = markSize.heightPx / pageSize.heightPt;
  const scale = Math.min(rect.w / w, rect.h / h);
  return centerRect({ w: w * scale, h: h * scale }, getRectCenter(rect));
}

function getInitialSize(role: MarkRole, mark: SignatureMark): PageSize {
  const maxSize = MAX_INITIAL_SIZE_BY_ROLE[role];
  const isPlainText = mark.kind === 'typed' && (role === 'date' || role === 'text');
  if (!isPlainText) return maxSize;
  const { heightPx } = mark.measuredText.inkRect;
  return { ...maxSize, heightPt: (heightPx * PLAIN_TEXT_FONT_SIZE_PT) / LAYOUT_FONT_SIZE_PX };
}

/** Returns the rectangle of a mark that is added at `center`. */
export function getInitialRect(
  role: MarkRole,
  mark: SignatureMark,
  pageSize: PageSize,
  center: PagePoint,
): PageRect {
  const scale = Math.min(pageSize.widthPt, pageSize.heightPt) / A4_SHORT_SIDE_PT;
  const { widthPt, heightPt } = getInitialSize(role, mark);
  const w = (widthPt * scale) / pageSize.widthPt;
  const h = (heightPt * scale) / pageSize.heightPt;
  return centerRect(fitMarkRect(mark.preview, { x: 0, y: 0, w, h }, pageSize), center);
}

/** Moves `rect` up or down to the nearest free position, when the page has one. */
export function avoidOverlap(rect: PageRect, occupiedRects: PageRect[]): PageRect {
  const candidates = [
    rect,
    ...occupiedRects.map(({ y, h }) => ({ ...rect, y: y + h + MARK_GAP })),
    ...occupiedRects.map(({ y }) => ({ ...rect, y: y - rect.h - MARK_GAP })),
  ].sort((first, second) => Math.abs(first.y - rect.y) - Math.abs(second.y - rect.y));
  const freeRect = candidates.find(
    (candidate) =>
      candidate.y >= 0 &&
      candidate.y + candidate.h <= 1 &&
      !occupiedRects.some((occupiedRect) => hasIntersection(candidate, occupiedRect)),
  );
  return freeRect ?? rect;
}

/** Returns the rectangle in which `mark` replaces `previousMark`. */
export function getReplacementRect(
  previousMark: SignatureMark,
  mark: SignatureMark,
  rect: PageRect,
): PageRect {
  const getSize = (sizedMark: SignatureMark): PixelSize =>
    sizedMark.kind === 'typed' ? sizedMark.measuredText.inkRect : sizedMark.preview;
  const widthRatio = getSize(mark).widthPx / getSize(previousMark).widthPx;
  const heightRatio = getSize(mark).heightPx / getSize(previousMark).heightPx;
  // Edited text keeps its font size. Any other mark keeps its height.
  const keepsFontSize = mark.kind === 'typed' && previousMark.kind === 'typed';
  const scale = Math.min(
    keepsFontSize ? 1 : 1 / heightRatio,
    (1 - rect.x) / (rect.w * widthRatio),
    (1 - rect.y) / (rect.h * heightRatio),
  );
  return { ...rect, w: rect.w * widthRatio * scale, h: rect.h * heightRatio * scale };
}
