import { screen } from '@testing-library/react-native';

import { createScannedPdf } from '@/dev/samples/samplePdf';
import { AppError } from '@/lib/model/errors';
import { createSolidImage } from '@/tests/support/imageFixtures';
import { pressSystemBack, renderApp } from '@/tests/support/renderApp';
import { createNoteImage } from '@/tests/support/scanFixtures';
import { pressButton } from '@/tests/support/screenControls';
import { createTestContext, importFixture, importTextPdf } from '@/tests/support/testLibrary';

let context;
let noteImage: Uint8Array;

beforeAll(async () => {
  noteImage = await createNoteImage();
});

beforeEach(async () => {
  context = await createTestContext();
});

async function openOcr(images: Uint8Array[]) {
  const { id } = await importFixture(context, await createScannedPdf(images));
  await renderApp(context, `/document/${id}/ocr`);
}

/** Blocks the job on its first page until the returned function is called. */
function blockRecognition() {
  const { inferenceRuntime } = context.services;
  const { createSession } = inferenceRuntime;
  let resume;
  const resumption = new Promise((resolve) => (resume = resolve));
  inferenceRuntime.createSession = (modelName) => resumption.then(() => createSession(modelName));
  return resume;
}

test('the summary counts the searchable pages and gives the reason for a skipped one', async () => {
  await openOcr([noteImage, await createSolidImage()]);

  expect(await screen.findByText('1 of 2 pages is searchable')).toBeOnTheScreen();
  expect(screen.getByText('Page 2')).toBeOnTheScreen();
  expect(screen.getByText('Quality too low. Scan it again in better light.')).toBeOnTheScreen();
});

test('system back cancels the job, which can be started again', async () => {
  const resumeRecognition = blockRecognition();
  await openOcr([noteImage]);
  await screen.findByText('Page 1 of 1');

  await pressSystemBack();
  resumeRecognition();
  await screen.findByText(/^Cancelled/);
  await pressButton('Make searchable');

  expect(await screen.findByText('This page is searchable')).toBeOnTheScreen();
});

test('a runtime that does not load is reported, with a retry', async () => {
  jest
    .spyOn(context.services.inferenceRuntime, 'createSession')
    .mockRejectedValue(new AppError('OcrUnavailable', 'No runtime'));

  await openOcr([noteImage]);

  expect(await screen.findByText("Text recognition isn't available")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a searchable document is copied only on request', async () => {
  const { id } = await importTextPdf(context);
  await renderApp(context, `/document/${id}/ocr`);
  await screen.findByText(/already has searchable text/);

  await pressButton('Make searchable');

  expect(await screen.findByText('Already searchable. Left as it is.')).toBeOnTheScreen();
});
