import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodeFileStore } from '@/dev/node/fileStore';
import { createNodePdfEngine } from '@/dev/node/pdfEngine';
import { getPixelSizeAtDpi } from '@/lib/model/pixelSize';
import type { OpenedPdf, PdfEngine } from '@/lib/services/pdfEngine';

import { readImagePixels } from './pixels';

/** Uses an engine of its own, so that inspection leaves no trace in the services under test. */
async function withOpenPdf<Result>(
  path: string,
  password: string | null,
  callback: (engine: PdfEngine, pdf: OpenedPdf, directory: string) => Promise<Result>,
) {
  const directory = mkdtempSync(join(tmpdir(), 'sheaf-inspect-'));
  const engine = createNodePdfEngine(createNodeFileStore(directory));
  try {
    return await callback(engine, await engine.open(path, password), directory);
  } finally {
    await Promise.all(engine.getOpenHandles().map(engine.closeDocument));
    rmSync(directory, { recursive: true });
  }
}

/** Returns the text of each page. */
export function readPageTexts(path: string, password: string | null = null) {
  return withOpenPdf(path, password, (engine, { handle, pageCount }) =>
    Promise.all(
      Array.from({ length: pageCount }, (_, index) => engine.extractPageText(handle, index)),
    ),
  );
}

/** Renders a page as it is displayed. At the default resolution a pixel is a point. */
export function renderPagePixels(
  path: string,
  { pageIndex = 0, dpi = 72, password = null as string | null } = {},
) {
  return withOpenPdf(path, password, async (engine, { handle }, directory) => {
    const size = getPixelSizeAtDpi(await engine.getPageSize(handle, pageIndex), dpi);
    const outputPath = join(directory, 'page.png');
    await engine.renderPage(handle, pageIndex, {
      outputPath,
      encoding: { format: 'png' },
      pageWidthPx: size.widthPx,
      pageHeightPx: size.heightPx,
    });
    return readImagePixels(outputPath);
  });
}
