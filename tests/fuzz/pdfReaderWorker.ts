import { parentPort, workerData } from 'node:worker_threads';

import { AppError } from '@/lib/model/errors';
import type { JobControl } from '@/lib/model/job';
import { createFormXObject } from '@/lib/pdf/formXObject';
import { hasCertificateSignature } from '@/lib/pdf/hasCertificateSignature';
import { inspectPage } from '@/lib/pdf/inspectPage';
import { IDENTITY_MATRIX } from '@/lib/pdf/matrix';
import { PageOverlay } from '@/lib/pdf/overlay/pageOverlay';
import { readPdf } from '@/lib/pdf/reader/readPdf';
import { writePdf } from '@/lib/pdf/writer/writePdf';
import type { FileStore } from '@/lib/services/fileStore';

const control = { reportProgress() {}, async yieldControl() {} } as unknown as JobControl;

/** Takes a file through every part of `lib/pdf` that parses it. */
async function editFile(bytes: Uint8Array) {
  const fileStore = {
    openReader: () => ({
      sizeBytes: bytes.length,
      readBytes: (offset: number, length: number) => bytes.slice(offset, offset + length),
      close() {},
    }),
    openWriter: () => ({ writeBytes() {}, close() {} }),
  } as unknown as FileStore;
  const pdf = await readPdf(fileStore, 'input.pdf', control);
  hasCertificateSignature(pdf);
  const overlay = new PageOverlay(pdf, control);
  for (const page of pdf.pages) {
    await inspectPage(page, control);
    await overlay.draw(page, createFormXObject(pdf, '', [0, 0, 1, 1]), IDENTITY_MATRIX);
  }
  await writePdf(pdf, fileStore, 'output.pdf', control);
}

/** Posts, for each file, `Edited`, the code of an `AppError`, or the stack of any other error. */
async function editFiles(files: Uint8Array[]) {
  const outcomes = [];
  for (const bytes of files) {
    const outcome = await editFile(bytes).then(
      () => 'Edited',
      (error) => (error instanceof AppError ? error.code : error.stack),
    );
    outcomes.push(outcome);
  }
  parentPort?.postMessage(outcomes);
}

void editFiles(workerData);
