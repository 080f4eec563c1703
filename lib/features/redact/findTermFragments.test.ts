import { IDLE_CONTROL } from '@/tests/support/rawPdf';

import { findTermFragments } from './findTermFragments';

const TEXT_PAGE = { text: '', isTextLayer: false, recognizedCharacters: null, annotations: [] };

const createScannedPage = (text) => ({ ...TEXT_PAGE, recognizedCharacters: { text, boxes: [] } });

/** A string is a page's text. Returns the page index and the text of each fragment. */
async function findFragmentTexts(entries, term) {
  const pages = entries.map((entry) =>
    typeof entry === 'string' ? { ...TEXT_PAGE, text: entry } : entry,
  );
  const fragments = await findTermFragments(pages, term, IDLE_CONTROL);
  return fragments.map(({ pageIndex, isRecognized, range }) => {
    const { text } = isRecognized ? pages[pageIndex].recognizedCharacters : pages[pageIndex];
    return [pageIndex, text.slice(range.start, range.end)];
  });
}

test.each([
  ['between words', ['Paid to Zoë', 'Müller today'], ['Zoë', 'Müller']],
  ['at a hyphen', ['Paid to Zoë Mül\u0002Page 1', 'ler today'], ['Zoë Mül', 'ler']],
  ['after a line break', ['Paid to Zoë\r\nMül-', 'ler today'], ['Zoë\r\nMül-', 'ler']],
  [
    'by a footer and a header',
    ['Paid to Zoë\r\nAcme Ltd\r\nPage 1 of 2', 'Statement\r\nMarch\r\nMüller today'],
    ['Zoë', 'Müller'],
  ],
])('findTermFragments finds a term that is split %s', async (_description, pages, parts) => {
  expect(await findFragmentTexts(pages, 'zoe muller')).toEqual([
    [0, parts[0]],
    [1, parts[1]],
  ]);
});

test.each([
  ['a printed hyphen', ['Paid to E-', 'than today'], 'Ethan'],
  ["PDFium's hyphen", ['Paid to E\u0002', 'than today'], 'Ethan'],
  ['its own space', ['Paid to Al', 'Wu today'], 'Al Wu'],
  ['any character of a script without spaces', ['付给王', '小明'], '王小明'],
])(
  'findTermFragments finds a short term that is split at %s',
  async (_description, pages, term) => {
    expect(await findFragmentTexts(pages, term)).toHaveLength(2);
  },
);

test.each([
  ['Ethan', ['We ship the', 'than last year']],
  ['1234', ['Page 1', '234.50']],
])('findTermFragments does not assemble %s from unrelated words', async (term, pages) => {
  expect(await findFragmentTexts(pages, term)).toEqual([]);
});

test('findTermFragments skips a page without text', async () => {
  expect(await findFragmentTexts(['No. 4410', ' ', '2287 is closed'], '44102287')).toEqual([
    [0, '4410'],
    [2, '2287'],
  ]);
});

test('findTermFragments joins a text page to a scan in which OCR misread a digit', async () => {
  const pages = ['No. 2287', createScannedPage('44lO is closed')];

  expect(await findFragmentTexts(pages, '2287 4410')).toEqual([
    [0, '2287'],
    [1, '44lO'],
  ]);
});

test('findTermFragments returns each part once', async () => {
  const pages = [createScannedPage('No. 4410'), createScannedPage('2287\r\n2287')];

  expect(await findFragmentTexts(pages, '44102287')).toHaveLength(3);
});

test.each([
  ['words follow the first part', ['Zoe paid', 'Muller']],
  ['words precede the second part', ['Zoe', 'Ask Muller']],
  ['the first part is far from the break', [`Zoe${'\r\nline'.repeat(8)}`, 'Muller']],
  ['a page of text lies between', ['Zoe', 'Other', 'Muller']],
])('findTermFragments finds nothing when %s', async (_description, pages) => {
  expect(await findFragmentTexts(pages, 'zoe muller')).toEqual([]);
});
