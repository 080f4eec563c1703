import fc from 'fast-check';

import { findMatches } from './findMatches';

function findMatchedTexts(text, query, options) {
  return findMatches(text, query, options).map(({ start, end }) => text.slice(start, end));
}

test.each([
  ['case', 'The DEPOSIT is due', 'deposit', 'DEPOSIT'],
  ['diacritics', 'in Łódź today', 'lodz', 'Łódź'],
  ['a trailing combining accent', 'un cafe\u0301 noir', 'café', 'cafe\u0301'],
  ['ligatures', 'the oﬃce and ﬁle', 'file', 'ﬁle'],
  ['a sharp s', 'Große Straße', 'strasse', 'Straße'],
  ['a final sigma', 'ο δρόμος', 'ΔΡΟΜΟΣ', 'δρόμος'],
  ['typographic apostrophes', 'two months’ notice', "months' notice", 'months’ notice'],
  ['a line break between words', 'written\r\nnotice', 'written notice', 'written\r\nnotice'],
  ['hyphenation', 'a de\u0002posit', 'deposit', 'de\u0002posit'],
  ['a line break after a hyphen', 'e-\r\nmail', 'e-mail', 'e-\r\nmail'],
  ['a line break in Japanese', '東京\r\n都庁', '京都', '京\r\n都'],
  ['a line break between a digit and Japanese', '2024\r\n年度', '2024年', '2024\r\n年'],
  ['Hebrew points', 'שָׁלוֹם', 'שלום', 'שָׁלוֹם'],
  ['the Arabic glyphs of Persian letters', 'بانك ملي', 'بانک ملی', 'بانك ملي'],
  ['earlier astral characters', '😀 é total', 'total', 'total'],
])('findMatches ignores %s', (_difference, text, query, expectedText) => {
  expect(findMatchedTexts(text, query)).toEqual([expectedText]);
});

test('findMatches does not join two Latin words across a line break', () => {
  expect(findMatches('the\r\nre', 'there')).toEqual([]);
});

test('findMatches treats regular expression syntax as text', () => {
  expect(findMatchedTexts('a.c abc (a.c)', '(a.c)')).toEqual(['(a.c)']);
});

test('findMatches finds nothing for a blank query', () => {
  expect(findMatches('some text', ' ')).toEqual([]);
});

test('findMatches with ignoreSeparators matches any grouping of an account number', () => {
  const text = '4410-2287, 44102287 and 4410\r\n2287';

  const matchedTexts = findMatchedTexts(text, '4410 2287', { ignoreSeparators: true });

  expect(matchedTexts).toEqual(['4410-2287', '44102287', '4410\r\n2287']);
});

test('findMatches locates a word after any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (prefix) => {
      expect(findMatchedTexts(`${prefix} Deposit.`, 'deposit').at(-1)).toBe('Deposit');
    }),
    { seed: 1 },
  );
});
