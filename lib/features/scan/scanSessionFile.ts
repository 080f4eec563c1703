import { z } from 'zod';

import { readJpegHeader } from '@/lib/pdf/images/readJpegHeader';
import type { FileReader } from '@/lib/services/fileStore';
import type { Services } from '@/lib/services/services';

import { getPageImagePath, getScanDirectory, type ScanPage } from './scanPage';
import { createScanSession, type ScanSession } from './scanSession';

const manifestSchema = z.object({
  pages: z.array(z.object({ id: z.string(), rotation: z.literal([0, 90, 180, 270]) })),
  removedIds: z.array(z.string()),
  title: z.string(),
  ocrRequested: z.boolean(),
  operation: z.enum(['scan', 'import_image']),
});
type Manifest = z.infer<typeof manifestSchema>;

function getManifestPath(services: Services): string {
  return `${getScanDirectory(services)}/session.json`;
}

function createManifest({ pages, removedPages, ...options }: ScanSession): Manifest {
  return {
    ...options,
    pages: pages.map(({ id, rotation }) => ({ id, rotation })),
    removedIds: removedPages.map(({ id }) => id),
  };
}

/** Returns null when the file is missing or `parse` rejects its content. */
function parseFile<Result>(
  { fileStore }: Services,
  path: string,
  parse: (reader: FileReader) => Result,
): Result | null {
  let reader: FileReader | undefined;
  try {
    reader = fileStore.openReader(path);
    return parse(reader);
  } catch {
    return null;
  } finally {
    reader?.close();
  }
}

function parseManifest(reader: FileReader): Manifest {
  const json = new TextDecoder().decode(reader.readBytes(0, reader.sizeBytes));
  return manifestSchema.parse(JSON.parse(json));
}

function readPage(services: Services, entry: Manifest['pages'][number]): ScanPage[] {
  const imagePath = getPageImagePath(services, entry.id);
  const header = parseFile(services, imagePath, (reader) =>
    readJpegHeader((offset, length) => reader.readBytes(offset, length)),
  );
  return header ? [{ ...entry, imagePath, width: header.widthPx, height: header.heightPx }] : [];
}

/** Records the order, rotations and options of `session`. Null deletes the record. */
export function saveScanSession(services: Services, session: ScanSession | null): void {
  const path = getManifestPath(services);
  if (!session) return services.fileStore.deletePath(path);
  const json = JSON.stringify(createManifest(session));
  services.fileStore.writeFile(path, new TextEncoder().encode(json));
}

/**
 * Returns the scan that a killed process left. The image files decide which pages exist, so a
 * missing, outdated or truncated manifest loses only order, rotations and options.
 */
export function restoreScanSession(services: Services): ScanSession | null {
  const { pages, removedIds, ...options } =
    parseFile(services, getManifestPath(services), parseManifest) ??
    createManifest(createScanSession('scan'));
  for (const id of removedIds) services.fileStore.deletePath(getPageImagePath(services, id));

  const unlistedEntries = services.fileStore
    .listDirectory(getScanDirectory(services))
    .filter((name) => name.endsWith('.jpg'))
    .sort()
    .map((name) => ({ id: name.slice(0, -'.jpg'.length), rotation: 0 as const }))
    .filter(({ id }) => !pages.some((page) => page.id === id));
  const storedPages = [...pages, ...unlistedEntries].flatMap((entry) => readPage(services, entry));
  if (storedPages.length > 0) return { ...options, pages: storedPages, removedPages: [] };
  saveScanSession(services, null);
  return null;
}
