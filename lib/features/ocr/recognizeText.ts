import type { JobContext } from '@/lib/documents/context';
import { createDerivedDocument } from '@/lib/documents/createDerivedDocument';
import type { OpenDocument } from '@/lib/documents/openDocument';
import type { Document } from '@/lib/model/document';
import type { PageOcrResult } from '@/lib/model/ocrResult';
import { addTextLayers } from '@/lib/ocr/addTextLayers';

export interface OcrOutcome {
  document: Document;
  ocrResults: PageOcrResult[];
}

/** Creates a copy of `source` with a text layer on each scanned page that can be read. */
export async function recognizeText(
  context: JobContext,
  source: OpenDocument,
): Promise<OcrOutcome> {
  let ocrResults: PageOcrResult[] = [];
  const document = await createDerivedDocument(context, source, 'ocr', async (pdf, directory) => {
    ocrResults = await addTextLayers(context, pdf, source.handle, directory);
    return { ocrResults };
  });
  return { document, ocrResults };
}
