import { withTemporaryDirectory } from '@/lib/documents/temporaryFiles';
import type { Services } from '@/lib/services/services';

import { layOutPayslip, layOutReceipt, layOutStatement } from './financialPages';
import { layOutLease } from './lease';
import { layOutLetter } from './letters';
import { drawPageImage } from './pageImage';
import type { SamplePage } from './samplePage';
import { createSamplePdf, createScannedPdf } from './samplePdf';

/** The control panel in `public/index.html` shows it. */
export const SAMPLE_PASSWORD = 'sample-pass';

export interface SampleDocument {
  title: string;
  bytes: Uint8Array;
  password?: string | null;
}

async function scanPage({ graphics }: Services, page: SamplePage): Promise<Uint8Array> {
  return createScannedPdf([await drawPageImage(graphics, page)]);
}

function encryptPdf(services: Services, bytes: Uint8Array): Promise<Uint8Array> {
  return withTemporaryDirectory(services, async (directory) => {
    const [inPath, outPath] = [`${directory}/in.pdf`, `${directory}/out.pdf`];
    services.fileStore.writeFile(inPath, bytes);
    await services.pdfEngine.encrypt(inPath, outPath, SAMPLE_PASSWORD);
    return services.fileStore.readFile(outPath);
  });
}

/** In the order of import, so the last one tops the library. */
const CREATE_PDF_BY_TITLE = {
  'Письмо о продлении': (services: Services) => scanPage(services, layOutLetter('cyrillic')),
  'Renewal letter': (services: Services) => scanPage(services, layOutLetter('english')),
  'Grocery receipt': (services: Services) => scanPage(services, layOutReceipt()),
  'Payslip March': async (services: Services) =>
    encryptPdf(services, await createSamplePdf([layOutPayslip()])),
  'Bank statement March': () => createSamplePdf(layOutStatement()),
  'Lease agreement': () => createSamplePdf(layOutLease()),
};

export type SampleTitle = keyof typeof CREATE_PDF_BY_TITLE;

const SAMPLE_TITLES = Object.keys(CREATE_PDF_BY_TITLE) as SampleTitle[];

export async function createSampleDocuments(
  services: Services,
  titles = SAMPLE_TITLES,
): Promise<SampleDocument[]> {
  const documents: SampleDocument[] = [];
  for (const title of titles) {
    const bytes = await CREATE_PDF_BY_TITLE[title](services);
    documents.push({ title, bytes, password: SAMPLE_PASSWORD });
  }
  return documents;
}
