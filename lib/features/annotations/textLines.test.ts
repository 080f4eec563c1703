import { splitTextLines } from './textLines';

const PAGE_SIZE = { widthPt: 600, heightPt: 800 };

function createCharacters(text, step) {
  return { text, boxes: [...text].flatMap((_, index) => [0.5 + index * step, 0.1, 0.02, 0.02]) };
}

const listWords = (lines) => lines.map(({ words }) => words.map(({ text }) => text));

test('right-to-left text is upright, not upside down', () => {
  const [line] = splitTextLines(createCharacters('שלום עולם', -0.02), PAGE_SIZE);

  expect(line.rotation).toBe(0);
});

test('each character of a script without spaces can be marked alone', () => {
  expect(listWords(splitTextLines(createCharacters('契約書', 0.02), PAGE_SIZE))).toEqual([
    ['契', '約', '書'],
  ]);
});

test('a hyphenated word ends its line', () => {
  expect(listWords(splitTextLines(createCharacters('de\u0002posit', 0.02), PAGE_SIZE))).toEqual([
    ['de-'],
    ['posit'],
  ]);
});
