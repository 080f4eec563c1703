import { createRecognizedLine } from '@/tests/support/recognizedLines';

import { rateScript } from './scriptGate';

const LATIN_LINE = createRecognizedLine('Returned within thirty days', { probability: 0.96 });
/** How the recogniser reads a Cyrillic line. */
const LOOKALIKE_LINE = createRecognizedLine('Mockba Tokap Kacca Cpok Mec', { probability: 0.96 });

test('confident Latin print passes', () => {
  expect(rateScript([LATIN_LINE])).toEqual({ confidence: 0.96, latinRatio: 1, isLatin: true });
});

test('lookalike letters do not count as Latin', () => {
  expect(rateScript([LOOKALIKE_LINE])).toMatchObject({ latinRatio: 0, isLatin: false });
});

test.each([
  [4, true],
  [3, false],
])('with %d Latin lines and one other line, isLatin is %s', (latinLineCount, expected) => {
  const lines = [...Array(latinLineCount).fill(LATIN_LINE), LOOKALIKE_LINE];

  expect(rateScript(lines).isLatin).toBe(expected);
});

test('a page of digits passes', () => {
  const lines = ['4410 2287', '19.50'].map((text) =>
    createRecognizedLine(text, { probability: 0.9 }),
  );

  expect(rateScript(lines).isLatin).toBe(true);
});

test('an illegible logo does not disqualify the short cells of a table', () => {
  const cells = Array(6).fill(createRecognizedLine('Unit 19.50', { probability: 0.96 }));
  const logo = createRecognizedLine('&c~ A@ //j\\ =', { probability: 0.2 });

  expect(rateScript([...cells, logo]).isLatin).toBe(true);
});
