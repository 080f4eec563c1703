import { format } from 'date-fns/format';

import { renderTextPreview, type StyledText } from '@/lib/graphics/textImage';
import type { Graphics } from '@/lib/services/graphics';

import { INK_COLORS, type TypedMark } from './signatureMark';

/** Resolves with null when none of the characters is visible. */
export async function createTypedMark(
  graphics: Graphics,
  styledText: StyledText,
): Promise<TypedMark | null> {
  const renderedText = await renderTextPreview(graphics, styledText);
  return renderedText && { kind: 'typed', ...renderedText };
}

export function createPlainTextMark(graphics: Graphics, text: string): Promise<TypedMark | null> {
  return createTypedMark(graphics, { text, fontFamily: 'Inter', color: INK_COLORS.black });
}

/** The month is spelled out, because 10/01 is a different day in different countries. */
export function formatSigningDate(date: Date): string {
  return format(date, 'd MMMM yyyy');
}
