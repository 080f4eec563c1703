import { uniteRects, type PageRect } from '@/lib/model/geometry';
import type { PageCharacters } from '@/lib/services/pdfEngine';

import { LINE_END_HYPHENS } from './characterClasses';
import type { TextRange } from './findMatches';

const LINE_END = new RegExp(`[\\n${LINE_END_HYPHENS}]`);

/** Returns the rectangle that the characters of `range` cover on each of their lines. */
export function getLineRects({ text, boxes }: PageCharacters, range: TextRange): PageRect[] {
  const lineRects: PageRect[] = [];
  let lineRect: PageRect | null = null;
  for (let index = range.start; index < range.end; index++) {
    const [x = 0, y = 0, w = 0, h = 0] = boxes.slice(index * 4, index * 4 + 4);
    if (w > 0 && h > 0) lineRect = uniteRects(lineRect ?? { x, y, w, h }, { x, y, w, h });
    if (lineRect && (index === range.end - 1 || LINE_END.test(text.charAt(index)))) {
      lineRects.push(lineRect);
      lineRect = null;
    }
  }
  return lineRects;
}
