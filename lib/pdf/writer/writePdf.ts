import { PDFName } from 'pdf-lib';

import { startPage, type JobControl } from '@/lib/model/job';
import type { PdfFile } from '@/lib/pdf/pdfFile';
import type { FileStore } from '@/lib/services/fileStore';

import { BufferedOutput } from './bufferedOutput';
import { ObjectWriter } from './objectWriter';

const TABLE_ENTRIES_PER_YIELD = 2000;

/**
 * Writes one revision that holds `pdf.pages`, the catalog, the document information, and only what
 * is reachable from them. A reference to any other page becomes null.
 */
export async function writePdf(
  pdf: PdfFile,
  fileStore: FileStore,
  outputPath: string,
  control: JobControl,
): Promise<void> {
  const writer = fileStore.openWriter(outputPath);
  try {
    await writeDocument(pdf, new BufferedOutput(writer), control);
  } finally {
    writer.close();
  }
}

async function writeDocument(
  pdf: PdfFile,
  output: BufferedOutput,
  control: JobControl,
): Promise<void> {
  const { context } = pdf;
  const { Root, Info, ID } = context.trailerInfo;
  const writer = new ObjectWriter(pdf, output, control);
  const catalogNumber = writer.reserveNumber(Root);
  const treeNumber = writer.reserveNumber();
  const pages = pdf.pages.map((page) => ({ page, number: writer.reserveNumber(page.ref) }));

  output.writeText(`${context.header.toString()}\n`);
  const kids = pages.map(({ number }) => `${number} 0 R`).join(' ');
  writer.writeObject(treeNumber, `<</Type/Pages/Count ${pages.length}/Kids[${kids}]>>`);
  for (const [index, { page, number }] of pages.entries()) {
    await startPage(control, index, pages.length, 'writing');
    const entries = writer.serializePageEntries(page);
    writer.writeObject(number, `<</Parent ${treeNumber} 0 R${entries}>>`);
    await writer.writePendingObjects();
  }

  const catalogEntries = writer.serializeEntries(pdf.catalog, PDFName.of('Pages'));
  writer.writeObject(catalogNumber, `<<${catalogEntries}/Pages ${treeNumber} 0 R>>`);
  const trailerEntries = writer.serializeEntries(context.obj({ Info, ID: context.lookup(ID) }));
  await writer.writePendingObjects();

  const tableOffset = output.offset;
  await writeCrossReferenceTable(writer.offsets, output, control);
  const size = writer.offsets.length + 1;
  output.writeText(`trailer\n<</Size ${size}/Root ${catalogNumber} 0 R${trailerEntries}>>\n`);
  output.writeText(`startxref\n${tableOffset}\n%%EOF\n`);
  output.flush();
}

async function writeCrossReferenceTable(
  offsets: number[],
  output: BufferedOutput,
  control: JobControl,
): Promise<void> {
  output.writeText(`xref\n0 ${offsets.length + 1}\n0000000000 65535 f \n`);
  for (let index = 0; index < offsets.length; index += TABLE_ENTRIES_PER_YIELD) {
    const entries = offsets
      .slice(index, index + TABLE_ENTRIES_PER_YIELD)
      .map((offset) => `${String(offset).padStart(10, '0')} 00000 n \n`);
    output.writeText(entries.join(''));
    await control.yieldControl();
  }
}
