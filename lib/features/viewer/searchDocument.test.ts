import { locateSearchHits } from '@/dev/common/locateSearchHits';
import { createJobContext } from '@/lib/documents/context';
import { AppError } from '@/lib/model/errors';
import { renderPagePixels } from '@/tests/support/inspectPdf';
import { findInkRect } from '@/tests/support/pixels';
import { createTestContext, openTextPdf } from '@/tests/support/testLibrary';

import { searchDocument } from './searchDocument';

const PAGES = ['A deposit', 'Nothing here', 'Deposit and dépôt, then the DEPOSIT'];
const listPageIndexes = (hits) => hits.map(({ pageIndex }) => pageIndex);

let context;
beforeEach(async () => {
  context = await createTestContext();
});

test('every hit is returned in page order, whichever page the search starts at', async () => {
  const source = await openTextPdf(context, { pages: PAGES });

  const hits = await searchDocument(context, source, 'deposit', undefined, 2);

  expect(listPageIndexes(hits)).toEqual([0, 2, 2]);
});

test('hits are reported page by page, from the start page', async () => {
  const source = await openTextPdf(context, { pages: PAGES });
  const reports = [];

  await searchDocument(context, source, 'deposit', (hits) => reports.push(hits), 1);

  expect(reports.map(listPageIndexes)).toEqual([[2, 2], [0]]);
});

test('a hit across a line break has a rectangle on each line', async () => {
  const source = await openTextPdf(context, { pages: ['the security\ndeposit is due'] });

  const [hit] = await locateSearchHits(context, source, 'security deposit');

  expect(hit.rects).toHaveLength(2);
});

test.each([0, 90, 180, 270])('a hit covers its word on a cropped page at %d°', async (rotation) => {
  const page = { text: 'deposit', rotation, cropBox: [40, 300, 400, 500] };
  const source = await openTextPdf(context, { pages: [page] });
  const { x, y, w, h } = findInkRect(await renderPagePixels(source.path, { dpi: 144 }));

  const [hit] = await locateSearchHits(context, source, 'deposit');

  const [closeX, closeY, closeW, closeH] = [x, y, w, h].map((value) => expect.closeTo(value, 2));
  expect(hit.rects).toEqual([{ x: closeX, y: closeY, w: closeW, h: closeH }]);
});

test('a search loads no character boxes', async () => {
  const source = await openTextPdf(context, { pages: PAGES });
  const extractPageCharacters = jest.spyOn(context.services.pdfEngine, 'extractPageCharacters');

  await searchDocument(context, source, 'deposit');

  expect(extractPageCharacters).not.toHaveBeenCalled();
});

test('a page that cannot be read does not hide later hits', async () => {
  const source = await openTextPdf(context, { pages: PAGES });
  jest
    .spyOn(context.services.pdfEngine, 'extractPageText')
    .mockRejectedValueOnce(new AppError('Corrupt', 'Cannot load page 0'));

  expect(listPageIndexes(await searchDocument(context, source, 'deposit'))).toEqual([2, 2]);
});

test('a cancelled search stops at the next page', async () => {
  const source = await openTextPdf(context, { pages: PAGES });
  const controller = new AbortController();
  const job = createJobContext(context, { signal: controller.signal });

  const search = searchDocument(job, source, 'deposit', () => controller.abort());

  await expect(search).rejects.toMatchObject({ code: 'Cancelled' });
});
