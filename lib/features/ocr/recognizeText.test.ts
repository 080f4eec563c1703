import { degrees, PDFDocument } from 'pdf-lib';

import { PageBuilder } from '@/dev/samples/samplePage';
import { locateSearchHits } from '@/dev/common/locateSearchHits';
import { createScannedPdf } from '@/dev/samples/samplePdf';
import { createJobContext } from '@/lib/documents/context';
import { openDocument } from '@/lib/documents/openDocument';
import { AppError } from '@/lib/model/errors';
import { createSolidImage } from '@/tests/support/imageFixtures';
import { readPageTexts, renderPagePixels } from '@/tests/support/inspectPdf';
import { findInkRect } from '@/tests/support/pixels';
import { encryptWithQpdf } from '@/tests/support/qpdf';
import { createNoteImage, layOutNote, NOTE_TEXT } from '@/tests/support/scanFixtures';
import { createTestContext, openFixture, openTextPdf } from '@/tests/support/testLibrary';

import { recognizeText } from './recognizeText';

const PAPER_TOLERANCE = 64;

let context;
let noteImage: Uint8Array;

beforeAll(async () => {
  noteImage = await createNoteImage();
});

beforeEach(async () => {
  context = await createTestContext();
});

async function openScan(images: Uint8Array[], editPage = (_page) => {}) {
  const pdf = await PDFDocument.load(await createScannedPdf(images));
  pdf.getPages().forEach(editPage);
  return openFixture(context, await pdf.save());
}

async function recognizeScan(images: Uint8Array[], editPage?) {
  const { document, ocrResults } = await recognizeText(context, await openScan(images, editPage));
  const statuses = ocrResults.map(({ status }) => status);
  return { document, statuses, texts: await readPageTexts(document.filePath) };
}

/** Returns the sessions that are loaded and not released. */
function trackSessions() {
  const { inferenceRuntime } = context.services;
  const { createSession } = inferenceRuntime;
  const loadedSessions = new Set();
  inferenceRuntime.createSession = async (modelName) => {
    const session = await createSession(modelName);
    loadedSessions.add(session);
    return {
      ...session,
      release: () => session.release().then(() => loadedSessions.delete(session)),
    };
  };
  return loadedSessions;
}

test('a scan becomes a searchable copy with its text', async () => {
  const { document, texts } = await recognizeScan([noteImage]);

  expect(document).toMatchObject({ operation: 'ocr', isSearchable: true });
  expect(texts).toEqual([NOTE_TEXT]);
});

test('the page image is not re-encoded', async () => {
  const { document } = await recognizeScan([noteImage]);

  const bytes = await context.services.fileStore.readFile(document.filePath);
  expect(Buffer.from(bytes).includes(Buffer.from(noteImage))).toBe(true);
});

test.each([0, 90, 180, 270])('a hit covers the print of a page turned by %d', async (rotation) => {
  const { document } = await recognizeScan([noteImage], (page) => {
    page.setRotation(degrees(rotation));
  });

  const copy = await openDocument(context, document, null);
  const [{ rects }] = await locateSearchHits(context, copy, NOTE_TEXT);
  const inkRect = findInkRect(await renderPagePixels(document.filePath), PAPER_TOLERANCE);
  const errors = Object.keys(inkRect).map((key) => Math.abs(rects[0][key] - inkRect[key]));
  expect(Math.max(...errors)).toBeLessThan(0.012);
});

test('accented letters are kept', async () => {
  const lines = ['Après le dîner, ça ira très bien.', 'Proszę oddać tę książkę jeszcze dziś.'];

  const { texts } = await recognizeScan([await createNoteImage(layOutNote(lines))]);

  expect(texts[0].split(/\r?\n/)).toEqual(lines);
});

test('light print on a dark band is read', async () => {
  const page = new PageBuilder(400, 400).addLetterhead('Alder Joinery', 'Invoice 2041', '#1D4ED8');

  const { texts } = await recognizeScan([await createNoteImage(page)]);

  expect(texts[0].split(/\s+/)).toEqual(['Alder', 'Joinery', 'Invoice', '2041']);
});

test('a Cyrillic page is skipped, and the copy is not searchable', async () => {
  const image = await createNoteImage(layOutNote(['Договор будет продлён на двенадцать месяцев']));

  expect(await recognizeScan([image])).toMatchObject({
    statuses: ['skipped_script'],
    texts: [''],
    document: { isSearchable: false },
  });
});

test('small and blank pages are skipped for their quality', async () => {
  const blankImage = await createSolidImage({ widthPx: 1000, heightPx: 1000 });

  const { statuses } = await recognizeScan([await createSolidImage(), blankImage]);

  expect(statuses).toEqual(['skipped_quality', 'skipped_quality']);
});

test('the result of each page is stored', async () => {
  const { document, ocrResults } = await recognizeText(context, await openTextPdf(context));

  expect(await context.repo.documents.listOcrResults(document.id)).toMatchObject(ocrResults);
});

test('a page with its own text is left as it is', async () => {
  const source = await openTextPdf(context, { pages: ['Typed text'] });

  const { document, ocrResults } = await recognizeText(context, source);

  expect(ocrResults[0].status).toBe('skipped_existing_text');
  expect(await readPageTexts(document.filePath)).toEqual(['Typed text']);
});

test("a scan's typed stamp is not added a second time", async () => {
  const { texts } = await recognizeScan([noteImage], (page) => {
    page.drawText('Received Monday', { x: 90, y: 400, size: 16 });
  });

  expect(texts[0].split(/\r?\n/).sort()).toEqual(['Received Monday', NOTE_TEXT]);
});

test('a protected scan gives a protected, searchable copy', async () => {
  const bytes = encryptWithQpdf(await createScannedPdf([noteImage]), 'ten letters');
  const source = await openFixture(context, bytes, { password: 'ten letters' });

  const { document } = await recognizeText(context, source);

  expect(document.isEncrypted).toBe(true);
  expect(await readPageTexts(document.filePath, 'ten letters')).toEqual([NOTE_TEXT]);
});

test('a failed page does not fail the job', async () => {
  const source = await openScan([noteImage, noteImage]);
  jest.spyOn(context.services.graphics.Skia.Surface, 'Make').mockReturnValueOnce(null);

  const { ocrResults } = await recognizeText(context, source);

  expect(ocrResults.map(({ status }) => status)).toEqual(['failed', 'searchable']);
});

test('a runtime that does not load fails the job', async () => {
  const source = await openScan([noteImage]);
  jest
    .spyOn(context.services.inferenceRuntime, 'createSession')
    .mockRejectedValue(new AppError('OcrUnavailable', 'No runtime'));

  await expect(recognizeText(context, source)).rejects.toMatchObject({ code: 'OcrUnavailable' });
});

test('a cancelled job releases the models', async () => {
  const source = await openScan([noteImage, noteImage]);
  const loadedSessions = trackSessions();
  const controller = new AbortController();
  const onProgress = () => loadedSessions.size > 0 && controller.abort();

  const job = recognizeText(
    createJobContext(context, { signal: controller.signal, onProgress }),
    source,
  );

  await expect(job).rejects.toMatchObject({ code: 'Cancelled' });
  expect(loadedSessions.size).toBe(0);
});
