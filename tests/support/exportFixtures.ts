import { PDFName, type PDFDocument } from 'pdf-lib';

import type { OpenDocument } from '@/lib/documents/openDocument';
import { exportDocument } from '@/lib/features/export/exportDocument';
import {
  createDefaultRequest,
  type ExportDestination,
  type ExportRequest,
} from '@/lib/features/export/exportRequest';

import { createTextPdf } from './pdfFixtures';
import type { TestContext } from './testLibrary';

/** Exports with `changes` to the default request, and returns the files that left the app. */
export async function exportFiles(
  context: TestContext,
  source: OpenDocument,
  changes: Partial<ExportRequest> = {},
  destination: ExportDestination = 'save',
) {
  const { document } = source;
  const request = { ...createDefaultRequest(document), ...changes };
  await exportDocument(context, { document, source }, request, destination);
  return context.services.exportTarget.exports.at(-1)?.paths ?? [];
}

/** A `customize` callback for `createTextPdf`. */
export function addCertificateSignature({ catalog, context }: PDFDocument) {
  const field = context.register(context.obj({ FT: 'Sig', V: { ByteRange: [0, 1, 2, 3] } }));
  catalog.set(PDFName.of('AcroForm'), context.obj({ Fields: [field] }));
}

/** Three pages, of which the engine cannot load the second. */
export function createDamagedPagePdf() {
  const page = { sizePt: [100, 140] };
  return createTextPdf({
    pages: [page, page, page],
    customize: (pdf) => pdf.context.delete(pdf.getPage(1).ref),
  });
}
