import type { Graphics } from '@/lib/services/graphics';

import { layOutLetter } from './letters';
import { drawPageImage } from './pageImage';

const MIXED_KINDS = ['english', 'blurred', 'cyrillic'] as const;

export type ScannerPageKind = (typeof MIXED_KINDS)[number] | 'mixed';

/** Creates JPEG files of letters, each headed with its page number. */
export async function createScannerPages(
  graphics: Graphics,
  kind: ScannerPageKind,
  pageCount: number,
): Promise<Uint8Array[]> {
  const images: Uint8Array[] = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const pageKind = kind === 'mixed' ? MIXED_KINDS[pageIndex % MIXED_KINDS.length] : kind;
    const page =
      pageKind === 'cyrillic'
        ? layOutLetter('cyrillic', `Страница ${pageIndex + 1}`)
        : layOutLetter('english', `Page ${pageIndex + 1}`);
    images.push(await drawPageImage(graphics, page, { isBlurred: pageKind === 'blurred' }));
  }
  return images;
}
