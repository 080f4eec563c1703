import { loadNodeGraphics } from '@/dev/node/graphics';
import type { Graphics } from '@/lib/services/graphics';
import { findInkRect, getMeanBrightness, readImagePixels } from '@/tests/support/pixels';

import { createTextImage, measureText, renderTextPreview, type StyledText } from './textImage';

let graphics: Graphics;
beforeAll(async () => {
  graphics = await loadNodeGraphics();
});

function styleText(text: string, fontFamily: StyledText['fontFamily'] = 'Inter'): StyledText {
  return { text, fontFamily, color: '#000000' };
}

async function createImage(styledText: StyledText, widthPt: number) {
  return createTextImage(graphics, await measureText(graphics, styledText), widthPt);
}

/** Returns the alpha plane inverted: black text on white. */
async function readTextPixels(styledText: StyledText) {
  const pixels = await readImagePixels((await createImage(styledText, 120)).alphaPng);
  return {
    ...pixels,
    data: pixels.data.map((value, index) => (index % 4 === 3 ? 255 : 255 - value)),
  };
}

test.each([
  ['Great Vibes', 'Jeffrey Qf'],
  ['Dancing Script', 'jÅgf'],
  ['Caveat', 'Ỗfjy'],
  ['Inter Bold', 'ЧЕРНОВИК'],
] as const)('%s text is trimmed to its ink, and no swash touches an edge', async (font, text) => {
  const { x, y, w, h } = findInkRect(await readTextPixels(styleText(text, font)));

  for (const margin of [x, y, 1 - x - w, 1 - y - h]) {
    expect(margin).toBeGreaterThan(0);
    expect(margin).toBeLessThan(0.05);
  }
});

test('the image has 300 dpi at the requested width', async () => {
  const image = await createImage(styleText('DRAFT'), 4 * 72);

  expect(image.widthPx).toBe(1200);
});

test('the image of a poster-sized text stays within 4 megapixels', async () => {
  const image = await createImage(styleText('W'), 14_400);

  expect(image.widthPx * image.heightPx).toBeLessThanOrEqual(4_000_000);
});

test('the alpha plane is an 8-bit greyscale PNG', async () => {
  const { alphaPng } = await createImage(styleText('A'), 20);

  const [bitDepth, colorType] = alphaPng.subarray(24, 26);
  expect({ bitDepth, colorType }).toEqual({ bitDepth: 8, colorType: 0 });
});

test('the preview has the aspect ratio of the output image', async () => {
  const styledText = styleText('Zoë Łukasz', 'Great Vibes');
  const { preview } = await renderTextPreview(graphics, styledText);
  const image = await createImage(styledText, 300);

  expect(preview.widthPx / preview.heightPx).toBeCloseTo(image.widthPx / image.heightPx, 1);
});

test('closing punctuation of right-to-left text is on the left', async () => {
  const pixels = await readTextPixels(styleText('שלום......'));

  expect(getMeanBrightness(pixels, { x: 0, y: 0, w: 0.25, h: 0.5 })).toBe(255);
  expect(getMeanBrightness(pixels, { x: 0.75, y: 0, w: 0.25, h: 0.5 })).toBeLessThan(240);
});

test('a script that the font lacks is drawn with glyphs, not with identical boxes', async () => {
  const first = await createImage(styleText('Ж', 'Dancing Script'), 20);
  const second = await createImage(styleText('Ю', 'Dancing Script'), 20);

  expect(first.alphaPng).not.toEqual(second.alphaPng);
});

test('line breaks become spaces', async () => {
  const twoLines = await measureText(graphics, styleText('One\ntwo'));
  const oneLine = await measureText(graphics, styleText('One two'));

  expect(twoLines.inkRect).toEqual(oneLine.inkRect);
});

test.each(['', '   ', '\u200B\u200D'])('measureText gives null for %j', async (text) => {
  expect(await measureText(graphics, styleText(text))).toBeNull();
});
