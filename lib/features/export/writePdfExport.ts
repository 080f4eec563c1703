import type { JobContext } from '@/lib/documents/context';
import type { OpenDocument } from '@/lib/documents/openDocument';
import { encryptOutput, withVerifiedOutput } from '@/lib/documents/outputFile';
import { writeEditedCopy } from '@/lib/documents/writeEditedCopy';
import { arrangePages, selectPages } from '@/lib/features/pages/arrangePages';
import { listSourcePages } from '@/lib/features/pages/pageList';
import type { Annotation } from '@/lib/model/annotation';
import { hasCertificateSignature } from '@/lib/pdf/hasCertificateSignature';
import type { PdfFile } from '@/lib/pdf/pdfFile';

import { addAnnotations } from './addAnnotations';
import { CertificateSignatureError } from './certificateSignatureError';
import { withPlaintextDirectory } from './exportDirectories';
import { countPages, type ExportRequest } from './exportRequest';

/** Writes the requested pages and `annotations` to `outputPath`, with the source's password. */
export async function writePdfExport(
  context: JobContext,
  source: OpenDocument,
  request: ExportRequest,
  annotations: Annotation[],
  outputPath: string,
): Promise<void> {
  async function editPdf(pdf: PdfFile): Promise<void> {
    if (!request.mayInvalidateSignature && hasCertificateSignature(pdf)) {
      throw new CertificateSignatureError();
    }
    await addAnnotations(pdf, annotations, context);
    if (countPages(request) === source.pageCount) return;
    const pageList = listSourcePages(source).slice(request.pageFrom - 1, request.pageTo);
    await arrangePages(await selectPages(source, pdf, pageList, context), [], pageList, context);
  }

  const { password } = source;
  const output =
    password === null
      ? await writeEditedCopy(context, source, editPdf, outputPath)
      : await withPlaintextDirectory(context.services, source, async (directory) => {
          const copy = await writeEditedCopy(context, source, editPdf, `${directory}/edited.pdf`);
          return encryptOutput(context, copy, outputPath, password);
        });
  await withVerifiedOutput(context, output, () => context.yieldControl());
}
