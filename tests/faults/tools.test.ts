import { assemblePages } from '@/lib/features/pages/assemblePages';
import { redactDocument } from '@/lib/features/redact/redactDocument';
import { createTickMark } from '@/lib/features/sign/createDrawnMark';
import { signDocument } from '@/lib/features/sign/signDocument';
import { watermarkDocument } from '@/lib/features/watermark/watermarkDocument';
import { createTextPdf } from '@/tests/support/pdfFixtures';
import { openFixture } from '@/tests/support/testLibrary';

import { describeFaults } from './describeFaults';

const PASSWORD = 'ten letters';
const RECT = { x: 0.1, y: 0.1, w: 0.3, h: 0.1 };
/** A narrow page keeps the rasters small. */
const PAGES = [{ text: 'Lease', sizePt: [140, 400] }];

let plainPdf;
let protectedPdf;
beforeAll(async () => {
  plainPdf = await createTextPdf({ pages: PAGES });
  protectedPdf = await createTextPdf({ pages: PAGES, password: PASSWORD });
});

describeFaults('watermarkDocument', async (context) => {
  const source = await openFixture(context, plainPdf);
  return () =>
    watermarkDocument(context, source, { text: 'A', opacity: 0.3, size: 'S', angle: 'horizontal' });
});

describeFaults('signDocument on a protected source', async (context) => {
  const source = await openFixture(context, protectedPdf, { password: PASSWORD });
  const mark = await createTickMark(context.services.graphics);
  return () =>
    signDocument(context, source, [{ mark, pageIndex: 0, rect: RECT, isOnAllPages: false }]);
});

describeFaults('redactDocument', async (context) => {
  const source = await openFixture(context, plainPdf);
  return () =>
    redactDocument(context, source, { marks: [{ pageIndex: 0, rect: RECT }], terms: [] });
});

describeFaults('assemblePages', async (context) => {
  const sources = [await openFixture(context, plainPdf), await openFixture(context, plainPdf)];
  const pageList = sources.map((source) => ({ source, pageIndex: 0, rotation: 0 }));
  return () => assemblePages(context, sources[0], pageList, 'merge');
});
