import recognizerDictionary from '@/assets/ocr/recognizer-dictionary.json';
import { createDerivedDocument } from '@/lib/documents/createDerivedDocument';
import { openDocument } from '@/lib/documents/openDocument';
import { getPageCharacters } from '@/lib/ocr/getPageCharacters';
import type { PageTextLine } from '@/lib/ocr/pageTextLine';
import { findMatches } from '@/lib/text/findMatches';
import { getLineRects } from '@/lib/text/getLineRects';
import { renderPagePixels } from '@/tests/support/inspectPdf';
import { findInkRect } from '@/tests/support/pixels';
import { getQpdfProblems } from '@/tests/support/qpdf';
import { createTestContext, openTextPdf } from '@/tests/support/testLibrary';

import { TextLayerWriter } from './textLayerWriter';

const WORDS = [
  { text: 'Zażółć', start: 0, end: 0.25 },
  { text: 'gęślą', start: 0.3, end: 0.5 },
  { text: '(jaźń)', start: 0.55, end: 0.8 },
];
const LEVEL_LINE = {
  words: WORDS,
  bottomLeft: { x: 0.2, y: 0.33 },
  bottomRight: { x: 0.7, y: 0.33 },
  topLeft: { x: 0.2, y: 0.3 },
};
const UPWARD_LINE = {
  words: WORDS,
  bottomLeft: { x: 0.33, y: 0.7 },
  bottomRight: { x: 0.33, y: 0.2 },
  topLeft: { x: 0.3, y: 0.7 },
};
const UPSIDE_DOWN_LINE = {
  words: WORDS,
  bottomLeft: { x: 0.7, y: 0.3 },
  bottomRight: { x: 0.2, y: 0.3 },
  topLeft: { x: 0.7, y: 0.33 },
};
const SKEWED_LINE = { ...LEVEL_LINE, bottomRight: { x: 0.7, y: 0.35 } };

async function writeLayer(lines: PageTextLine[], pageOptions = {}) {
  const context = await createTestContext();
  const source = await openTextPdf(context, { pages: [{ text: '', ...pageOptions }] });
  const copy = await createDerivedDocument(context, source, 'ocr', (pdf, directory) =>
    new TextLayerWriter(context, pdf, directory).addLayer(0, lines),
  );
  const { handle } = await openDocument(context, copy, null);
  const characters = await context.services.pdfEngine.extractPageCharacters(handle, 0);
  return { path: copy.filePath, characters };
}

function findRect(characters, query: string) {
  return getLineRects(characters, findMatches(characters.text, query)[0])[0];
}

function matchCloseRect(rect) {
  return Object.fromEntries(
    Object.entries(rect).map(([key, value]) => [key, expect.closeTo(value)]),
  );
}

test('the layer is valid PDF', async () => {
  const { path } = await writeLayer([LEVEL_LINE]);

  expect(getQpdfProblems(path)).toBe('');
});

test('the layer is invisible', async () => {
  const { path } = await writeLayer([LEVEL_LINE]);

  expect(findInkRect(await renderPagePixels(path))).toBeNull();
});

test('every character of the dictionary is extracted as itself', async () => {
  const text = recognizerDictionary.dictionary.join('').trim();

  const { characters } = await writeLayer([{ ...LEVEL_LINE, words: [{ text, start: 0, end: 1 }] }]);

  expect(characters.text).toBe(text);
});

test.each([
  ['level', LEVEL_LINE],
  ['skewed', SKEWED_LINE],
  ['sideways', UPWARD_LINE],
  ['reversed', UPSIDE_DOWN_LINE],
])('PDFium extracts a %s line with single spaces', async (_, line) => {
  const { characters } = await writeLayer([line]);

  expect(characters.text).toBe('Zażółć gęślą (jaźń)');
});

test.each([0, 90, 180, 270])(
  'a word has its printed position on a cropped page with rotation %d',
  async (rotation) => {
    const { characters } = await writeLayer([LEVEL_LINE], {
      rotation,
      cropBox: [50, 80, 450, 600],
    });

    expect(findRect(characters, 'gęślą')).toEqual(
      matchCloseRect({ x: 0.35, y: 0.3, w: 0.1, h: 0.03 }),
    );
  },
);

test('a sideways word has its printed position', async () => {
  const { characters } = await writeLayer([UPWARD_LINE]);

  expect(findRect(characters, 'gęślą')).toEqual(
    matchCloseRect({ x: 0.3, y: 0.45, w: 0.03, h: 0.1 }),
  );
});

test('an upside-down word has its printed position', async () => {
  const { characters } = await writeLayer([UPSIDE_DOWN_LINE]);

  expect(findRect(characters, 'gęślą')).toEqual(
    matchCloseRect({ x: 0.45, y: 0.3, w: 0.1, h: 0.03 }),
  );
});

test('getPageCharacters locates part of a word as the layer does', async () => {
  const { characters } = await writeLayer([LEVEL_LINE]);

  const expectedRect = matchCloseRect(findRect(characters, 'żół'));
  expect(findRect(getPageCharacters([LEVEL_LINE]), 'żół')).toEqual(expectedRect);
});
