import type { Graphics } from '@/lib/services/graphics';

import { createDrawnMark } from './createDrawnMark';
import { createImageMark } from './createImageMark';
import { createTypedMark } from './createTypedMark';
import type { SignatureImage } from './readSignatureImage';
import { INK_COLORS, type ScriptFontFamily, type SignatureMark } from './signatureMark';
import type { Stroke } from './strokes';

/** The input of all three kinds, so that switching between them loses nothing. */
export interface SignatureDraft {
  kind: SignatureMark['kind'];
  color: string;
  strokes: Stroke[];
  text: string;
  fontFamily: ScriptFontFamily;
  image: SignatureImage | null;
  shouldRemoveBackground: boolean;
}

export const EMPTY_SIGNATURE_DRAFT: SignatureDraft = {
  kind: 'drawn',
  color: INK_COLORS.blue,
  strokes: [],
  text: '',
  fontFamily: 'Great Vibes',
  image: null,
  shouldRemoveBackground: true,
};

export function listKindsWithInput(draft: SignatureDraft): SignatureMark['kind'][] {
  const kinds: SignatureMark['kind'][] = [];
  if (draft.strokes.length > 0) kinds.push('drawn');
  if (draft.text.trim() !== '') kinds.push('typed');
  if (draft.image) kinds.push('image');
  return kinds;
}

/** Resolves with null when the input of `draft.kind` has nothing visible. */
export async function createMarkFromDraft(
  graphics: Graphics,
  { kind, color, strokes, text, fontFamily, image, shouldRemoveBackground }: SignatureDraft,
): Promise<SignatureMark | null> {
  switch (kind) {
    case 'drawn':
      return strokes.length > 0 ? createDrawnMark(graphics, strokes, color) : null;
    case 'typed':
      return createTypedMark(graphics, { text, fontFamily, color });
    case 'image':
      return image && createImageMark(graphics, image.pngBytes, shouldRemoveBackground);
  }
}
