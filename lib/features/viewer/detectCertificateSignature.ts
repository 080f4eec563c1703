import type { JobContext } from '@/lib/documents/context';
import type { OpenDocument } from '@/lib/documents/openDocument';
import { withSourcePdf } from '@/lib/documents/withSourcePdf';
import { hasCertificateSignature } from '@/lib/pdf/hasCertificateSignature';

export function detectCertificateSignature(
  context: JobContext,
  source: OpenDocument,
): Promise<boolean> {
  return withSourcePdf(context, source, async (pdf) => hasCertificateSignature(pdf));
}
