import { PDFStream } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { assertWithinLimit } from '@/lib/pdf/limits';
import { getElements } from '@/lib/pdf/objects';
import type { PdfPage } from '@/lib/pdf/pdfFile';
import { readStream } from '@/lib/pdf/streams/readStream';
import { toBinaryString } from '@/lib/pdf/syntax/binaryString';

const BYTES_PER_YIELD = 256 * 1024;

export function getContentStreams(page: PdfPage): PDFStream[] {
  return getElements(page.node, 'Contents').filter((element) => element instanceof PDFStream);
}

/** Decodes and joins content streams. The result has one character per byte. */
export async function readContent(streams: PDFStream[], control: JobControl): Promise<string> {
  let content = '';
  for (const [index, stream] of streams.entries()) {
    if (index > 0) await control.yieldControl();
    const bytes = await readStream(stream, control);
    assertWithinLimit('decodedSizeBytes', content.length + bytes.length);
    for (let offset = 0; offset < bytes.length; offset += BYTES_PER_YIELD) {
      if (offset > 0) await control.yieldControl();
      content += toBinaryString(bytes.subarray(offset, offset + BYTES_PER_YIELD));
    }
    content += '\n';
  }
  return content;
}
