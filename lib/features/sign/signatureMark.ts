import type { InlineImage } from '@/lib/graphics/inlineImage';
import type { MaskedImage } from '@/lib/graphics/maskedImage';
import type { MeasuredText } from '@/lib/graphics/textImage';
import type { PageRect } from '@/lib/model/geometry';

import type { Stroke } from './strokes';

export const INK_COLORS = { black: '#0F172A', blue: '#1E3A8A' } as const;

export const SCRIPT_FONT_FAMILIES = ['Great Vibes', 'Dancing Script', 'Caveat'] as const;
export type ScriptFontFamily = (typeof SCRIPT_FONT_FAMILIES)[number];

export interface DrawnMark {
  kind: 'drawn';
  strokes: Stroke[];
  color: string;
  preview: InlineImage;
}

export interface TypedMark {
  kind: 'typed';
  measuredText: MeasuredText;
  preview: InlineImage;
}

export interface ImageMark {
  kind: 'image';
  image: MaskedImage;
  preview: InlineImage;
}

/** Anything that Sign puts on a page. It exists only in memory, and holds no path of a file. */
export type SignatureMark = DrawnMark | TypedMark | ImageMark;

export interface SignaturePlacement {
  mark: SignatureMark;
  pageIndex: number;
  /** The mark keeps its aspect ratio, and is centred in this rectangle. */
  rect: PageRect;
  /** Repeats the mark in `rect` of every page. */
  isOnAllPages: boolean;
}

export function isPlacedOnPage(placement: SignaturePlacement, pageIndex: number): boolean {
  return placement.isOnAllPages || placement.pageIndex === pageIndex;
}
