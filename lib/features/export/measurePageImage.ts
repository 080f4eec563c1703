import type { OpenDocument } from '@/lib/documents/openDocument';
import type { Services } from '@/lib/services/services';

import { withPlaintextDirectory } from './exportDirectories';
import { type ImageOptions, renderExportImage } from './renderExportImage';

/** Returns the size in bytes of one page as an exported image. */
export function measurePageImage(
  services: Services,
  source: OpenDocument,
  pageIndex: number,
  options: ImageOptions,
): Promise<number> {
  return withPlaintextDirectory(services, source, async (directory) => {
    const path = `${directory}/sample.${options.format}`;
    const page = { handle: source.handle, pageIndex };
    await renderExportImage(services.pdfEngine, page, options, path);
    return services.fileStore.getFileSize(path);
  });
}
