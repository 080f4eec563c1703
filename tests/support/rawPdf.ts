import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodeFileStore } from '@/dev/node/fileStore';
import type { JobControl } from '@/lib/model/job';
import type { PdfFile } from '@/lib/pdf/pdfFile';
import { readPdf } from '@/lib/pdf/reader/readPdf';
import { writePdf } from '@/lib/pdf/writer/writePdf';

import { registerCleanup } from './cleanup';

// PDFs written out by hand, for the structures that no library produces.

export const IDLE_CONTROL: JobControl = {
  signal: new AbortController().signal,
  reportProgress: () => undefined,
  yieldControl: async () => undefined,
};

export const HELVETICA = '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>';

export function formatStream(data: string | Uint8Array, entries = '') {
  const text = typeof data === 'string' ? data : Buffer.from(data).toString('latin1');
  return `<<${entries}/Length ${text.length}>>\nstream\n${text}\nendstream`;
}

/** Appends a revision to `file`. A null object is freed. Object 1 is the catalog. */
export function appendRevision(file: string, objects: Record<number, string | null>, trailer = '') {
  const previousOffset = /(\d+)\n%%EOF\n$/.exec(file)?.[1];
  let text = file;
  let table = 'xref\n0 1\n0000000000 65535 f \n';
  for (const [number, body] of Object.entries(objects)) {
    table += `${number} 1\n${String(text.length).padStart(10, '0')} 00000 ${body ? 'n' : 'f'} \n`;
    if (body) text += `${number} 0 obj\n${body}\nendobj\n`;
  }
  const entries = `/Root 1 0 R/Size 1000${previousOffset ? `/Prev ${previousOffset}` : ''}`;
  return `${text}${table}trailer\n<<${entries}${trailer}>>\nstartxref\n${text.length}\n%%EOF\n`;
}

interface RawPdfOptions {
  /** The entries of each page. The pages are objects 101, 102... */
  pages?: string[];
  catalog?: string;
  /** Entries of the page tree's root, which is object 2. */
  tree?: string;
  objects?: Record<number, string>;
}

/** Returns the file as a binary string. Its pages are 200 x 100 points unless they say otherwise. */
export function createRawPdf({
  pages = [''],
  catalog = '',
  tree = '/MediaBox[0 0 200 100]',
  objects,
}: RawPdfOptions = {}) {
  const kids = pages.map((_, index) => `${101 + index} 0 R`).join(' ');
  const pageObjects = pages.map((page, index) => [
    101 + index,
    `<</Type/Page/Parent 2 0 R${page}>>`,
  ]);
  return appendRevision('%PDF-1.7\n', {
    1: `<</Type/Catalog/Pages 2 0 R${catalog}>>`,
    2: `<</Type/Pages/Count ${pages.length}/Kids[${kids}]${tree}>>`,
    ...Object.fromEntries(pageObjects),
    ...objects,
  });
}

export function toBytes(file: string | Uint8Array) {
  return typeof file === 'string' ? new Uint8Array(Buffer.from(file, 'latin1')) : file;
}

function createTemporaryPdf() {
  const directory = mkdtempSync(join(tmpdir(), 'sheaf-pdf-'));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  return { fileStore: createNodeFileStore(directory), path: join(directory, 'file.pdf') };
}

/** Reads `file` with the app's reader. */
export async function readRawPdf(file: string | Uint8Array, control = IDLE_CONTROL) {
  const { fileStore, path } = createTemporaryPdf();
  writeFileSync(path, toBytes(file));
  const pdf = await readPdf(fileStore, path, control);
  registerCleanup(pdf.close);
  return { ...pdf, path };
}

/** Writes `pdf` with the app's writer, and returns the path. */
export async function writeTemporaryPdf(pdf: PdfFile, control = IDLE_CONTROL) {
  const { fileStore, path } = createTemporaryPdf();
  await writePdf(pdf, fileStore, path, control);
  return path;
}
