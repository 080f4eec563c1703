import { PDFDict } from 'pdf-lib';

import { createJobContext } from '@/lib/documents/context';
import { assemblePages } from '@/lib/features/pages/assemblePages';
import { listSourcePages } from '@/lib/features/pages/pageList';
import { redactDocument } from '@/lib/features/redact/redactDocument';
import { watermarkDocument } from '@/lib/features/watermark/watermarkDocument';
import { createRawPdf, toBytes } from '@/tests/support/rawPdf';
import { createTestContext, openFixture } from '@/tests/support/testLibrary';

const PAGE_COUNT = 400;
/** Each page is one dictionary, and the first has a form field. */
const FILE = createRawPdf({
  tree: '',
  pages: Array.from(
    { length: PAGE_COUNT },
    (_, index) => `/MediaBox[0 0 99 99]${index === 0 ? '/Annots[3 0 R]' : ''}`,
  ),
  objects: { 3: '<</Subtype/Widget/FT/Tx/T(Name)/Rect[0 0 9 9]>>' },
});
const WATERMARK = { text: 'A', opacity: 0.3, size: 'S', angle: 'horizontal' };
const MARK = { pageIndex: 1, rect: { x: 0.1, y: 0.1, w: 0.3, h: 0.1 } };

afterEach(() => jest.restoreAllMocks());

test.each([
  ['watermarking', (job, source) => watermarkDocument(job, source, WATERMARK)],
  ['redacting', (job, source) => redactDocument(job, source, { marks: [MARK], terms: [] })],
  [
    'deleting a page',
    (job, source) => assemblePages(job, source, listSourcePages(source).slice(1), 'edit_pages'),
  ],
  [
    'merging forms',
    (job, source, other) =>
      assemblePages(job, source, [source, other].flatMap(listSourcePages), 'merge'),
  ],
])('%s yields before it has parsed half of the pages', async (_name, runJob) => {
  const context = await createTestContext();
  const source = await openFixture(context, toBytes(FILE));
  const other = await openFixture(context, toBytes(FILE));
  const createDict = jest.spyOn(PDFDict, 'fromMapWithContext');
  const dictCounts = [];
  async function yieldToEventLoop() {
    dictCounts.push(createDict.mock.calls.length);
    createDict.mockClear();
  }
  const job = createJobContext({ ...context, services: { ...context.services, yieldToEventLoop } });

  await runJob(job, source, other);

  expect(Math.max(...dictCounts)).toBeLessThan(PAGE_COUNT / 2);
});
