import fc from 'fast-check';

import { createTestContext, importTextPdf } from '@/tests/support/testLibrary';

import { renameDocument } from './renameDocument';
import { searchLibrary } from './searchLibrary';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

async function addIndexedDocument(title, pageTexts) {
  const document = await importTextPdf(context, { title, pageCount: pageTexts.length });
  await context.repo.textIndex.addPageTexts(document.id, 0, pageTexts);
  return document;
}

async function searchTitles(query, options) {
  const results = await searchLibrary(context, query, options);
  return results.map(({ document }) => document.title);
}

test('searchLibrary returns the first matching page with a snippet', async () => {
  await addIndexedDocument('Receipt', ['Cover', 'One electric\r\nkettle, 24.00', 'Kettle again']);

  const [result] = await searchLibrary(context, 'KETT');

  expect(result.hit).toEqual({
    pageIndex: 1,
    snippet: { before: 'One electric ', match: 'kett', after: 'le, 24.00' },
  });
});

test.each([
  ['diacritics', 'Faktura z Łodzi', 'lodzi'],
  ['Cyrillic case', 'Счёт на ОПЛАТУ', 'оплат'],
  ['a word inside Japanese text', '東京都の領収書です', '領収書'],
  ['Devanagari', 'किराया रसीद', 'रसीद'],
  ['a hyphenated word', 'the de\u0002posit', 'deposit'],
  ['words in another order', 'kettle, electric', 'electric kettle'],
  ['an FTS operator as a word', 'do NOT bend', 'NOT'],
  ['quotes', 'the "Alder" flat', '"alder'],
  ['a lone punctuation mark between words', 'Smith & Sons', 'smith & sons'],
])('searchLibrary handles %s', async (_kind, pageText, query) => {
  await addIndexedDocument('Match', [pageText]);
  await addIndexedDocument('Other', ['Unrelated']);

  expect(await searchTitles(query)).toEqual(['Match']);
});

test('searchLibrary does not treat OR as an operator', async () => {
  await addIndexedDocument('Receipt', ['kettle']);

  expect(await searchTitles('kettle OR toaster')).toEqual([]);
});

test('searchLibrary does not treat % as a wildcard', async () => {
  await addIndexedDocument('Receipt', ['kettle']);

  expect(await searchTitles('%')).toEqual([]);
});

test('searchLibrary lists title matches before newer text matches', async () => {
  await addIndexedDocument('Lease', ['Terms']);
  await addIndexedDocument('Letter', ['About the lease']);

  expect(await searchTitles('lease')).toEqual(['Lease', 'Letter']);
});

test('searchLibrary finds a document by its new title', async () => {
  const document = await addIndexedDocument('Scan', ['']);

  await renameDocument(context, document.id, 'Café receipt');

  expect(await searchTitles('cafe')).toEqual(['Café receipt']);
});

test('searchLibrary sorts by name regardless of case and diacritics', async () => {
  for (const title of ['Zoo', 'Éclair', 'apple']) await addIndexedDocument(title, ['']);

  expect(await searchTitles('', { sortOrder: 'name' })).toEqual(['apple', 'Éclair', 'Zoo']);
});

test('searchLibrary can be limited to favourites', async () => {
  const document = await addIndexedDocument('Starred', ['kettle']);
  await addIndexedDocument('Plain', ['kettle']);
  await context.repo.documents.setFavourite(document.id, true);

  expect(await searchTitles('kettle', { isFavouritesOnly: true })).toEqual(['Starred']);
});

test('searchLibrary returns the same results in batches as at once', async () => {
  const template = await importTextPdf(context);
  const text = fc.constantFrom('kettle', 'kettles', 'lease', 'lease kettle', 'rent', 'tax', 'fee');
  const entry = fc.record({
    title: fc.oneof({ arbitrary: fc.constant('Scan'), weight: 20 }, text),
    sizeBytes: fc.nat(),
    isFavourite: fc.boolean(),
    pageTexts: fc.array(text, { maxLength: 3 }),
  });
  const entries = fc.sample(entry, { seed: 1, numRuns: 80 });
  for (const [index, { pageTexts, ...fields }] of entries.entries()) {
    const document = { ...template, ...fields, id: `document-${index}` };
    await context.repo.documents.insertDocument({
      document,
      ancestorIds: [],
      annotations: [],
      ocrResults: [],
    });
    await context.repo.textIndex.addPageTexts(document.id, 0, pageTexts);
  }
  const listOptions = fc.record({
    sortOrder: fc.constantFrom('date', 'name', 'size'),
    isFavouritesOnly: fc.boolean(),
  });
  const batch = fc.record({ offset: fc.nat(8), limit: fc.integer({ min: 1, max: 5 }) });

  await fc.assert(
    fc.asyncProperty(text, listOptions, batch, async (query, options, { offset, limit }) => {
      const allResults = await searchLibrary(context, query, options);

      const results = await searchLibrary(context, query, { ...options, offset, limit });

      expect(results).toEqual(allResults.slice(offset, offset + limit));
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('searchLibrary accepts any query', async () => {
  await addIndexedDocument('Receipt', ['kettle']);
  const syntax = fc.constantFrom(
    '"',
    "'",
    '*',
    '(',
    ')',
    ':',
    '^',
    '-',
    '\0',
    ' ',
    'NEAR',
    'AND',
    'kettle',
  );
  const queries = fc.oneof(fc.string({ unit: syntax }), fc.string({ unit: 'binary' }));

  await fc.assert(
    fc.asyncProperty(queries, async (query) => {
      expect([[], ['Receipt']]).toContainEqual(await searchTitles(query));
    }),
    { seed: 1, numRuns: 300 },
  );
});
