import recognizerDictionary from '@/assets/ocr/recognizer-dictionary.json';

import { decodeLine } from './decodeLine';

/** One character per step of three columns: `_` is the blank label, and `#` a step with print. */
function decodeSteps(steps: string, print = '#'.repeat(steps.length), underlinePixelCount = 0) {
  const { blank, dictionary } = recognizerDictionary;
  return decodeLine({
    labels: [...steps].map((step) => (step === '_' ? blank : dictionary.indexOf(step))),
    scores: [...steps].map(() => 0.5),
    foregroundPixelCounts: [...print].flatMap((step) =>
      Array(3).fill(underlinePixelCount + (step === '#' ? 10 : 0)),
    ),
  });
}

function decodeTexts(steps: string) {
  return decodeSteps(steps).words.map((word) => word.text);
}

test('repeated labels collapse unless a blank separates them', () => {
  expect(decodeTexts('_łł_óó_o_o_')).toEqual(['łóoo']);
});

test('spaces separate words, and never form one', () => {
  expect(decodeTexts(' a_ _ b ')).toEqual(['a', 'b']);
});

test("a table's border is not part of a word", () => {
  expect(decodeTexts('|_1_2_|_3')).toEqual(['12', '3']);
});

test.each([0, 2])('words span their print, with %d underline pixels a column', (pixelCount) => {
  const { words } = decodeSteps('__a_ __b__', '.###..###.', pixelCount);

  expect(words).toEqual([
    { text: 'a', start: 0.1, end: 0.4 },
    { text: 'b', start: 0.6, end: 0.9 },
  ]);
});

test('a line without characters scores 0', () => {
  expect(decodeSteps('____')).toEqual({ words: [], characters: [], score: 0 });
});
