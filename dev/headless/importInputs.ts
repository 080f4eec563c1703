import { describeExternalFile } from '@/dev/node/fileStore';
import type { JobContext } from '@/lib/documents/context';
import { importPdf } from '@/lib/features/import/importPdf';
import { addIncomingScanPages } from '@/lib/features/scan/addScanPages';
import { createScanDocument } from '@/lib/features/scan/createScanDocument';
import type { Document } from '@/lib/model/document';
import { AppError } from '@/lib/model/errors';

import type { Job } from './job';

export async function importInputs(
  context: JobContext,
  { inputPaths, password }: Job,
): Promise<Document> {
  if (/\.pdf$/i.test(inputPaths[0])) {
    return importPdf(context, describeExternalFile(inputPaths[0]), async ({ wasIncorrect }) => {
      // The prompt would show this error and wait for another attempt.
      if (wasIncorrect || password === null) {
        throw new AppError('WrongPassword', `The job's password does not open ${inputPaths[0]}`);
      }
      return password;
    });
  }

  const images = inputPaths.map((path) => describeExternalFile(path));
  const { pages, failure } = await addIncomingScanPages(context, images, 0);
  if (failure) throw failure;
  const { document } = await createScanDocument(context, {
    pages,
    title: 'Imported images',
    ocrRequested: false,
    operation: 'import_image',
  });
  return document;
}
