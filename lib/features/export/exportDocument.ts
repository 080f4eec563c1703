import { assertFreeStorage } from '@/lib/documents/assertFreeStorage';
import type { JobContext } from '@/lib/documents/context';
import { assertFileExists, type OpenDocument } from '@/lib/documents/openDocument';
import type { Document } from '@/lib/model/document';
import { AppError } from '@/lib/model/errors';
import { startStage } from '@/lib/model/job';
import type { ExportMimeType, SaveOutcome } from '@/lib/services/exportTarget';

import { copyDocumentFile } from './copyDocumentFile';
import { createOutputDirectory } from './exportDirectories';
import {
  countFiles,
  createExportRequestSchema,
  type ExportDestination,
  type ExportFormat,
  type ExportRequest,
  filterByPageRange,
  isExactCopy,
  isShareable,
} from './exportRequest';
import { createExportName } from './fileNames';
import { writeImageExport } from './writeImageExport';
import { writePdfExport } from './writePdfExport';

const MIME_TYPE_BY_FORMAT: Record<ExportFormat, ExportMimeType> = {
  pdf: 'application/pdf',
  png: 'image/png',
  jpg: 'image/jpeg',
};

interface ExportInput {
  document: Document;
  /** May be null when the request is for an exact copy. */
  source: OpenDocument | null;
}

async function writeFiles(
  context: JobContext,
  { document, source }: ExportInput,
  request: ExportRequest,
  directory: string,
): Promise<string[]> {
  const pdfPath = `${directory}/${createExportName(request.fileName)}.pdf`;
  const annotations = request.includesAnnotations
    ? filterByPageRange(await context.repo.annotations.listAnnotations(document.id), request)
    : [];
  if (isExactCopy(document, request, annotations)) {
    await copyDocumentFile(context, document, pdfPath);
    return [pdfPath];
  }

  if (!source) throw new AppError('WrongPassword', `Document ${document.id} is not open`);
  assertFileExists(context.services.fileStore, document);
  assertFreeStorage(context.services.fileStore, document.sizeBytes);
  if (request.format !== 'pdf') {
    return writeImageExport(context, source, request, annotations, directory);
  }
  await writePdfExport(context, source, request, annotations, pdfPath);
  return [pdfPath];
}

function saveFiles(
  context: JobContext,
  paths: string[],
  request: ExportRequest,
): Promise<SaveOutcome> {
  const { exportTarget } = context.services;
  const [firstPath] = paths;
  return firstPath !== undefined && paths.length === 1
    ? exportTarget.saveFile(firstPath, MIME_TYPE_BY_FORMAT[request.format])
    : exportTarget.saveFiles(paths, createExportName(request.fileName), context);
}

/** Writes the requested files, and offers them in the save dialog or the share sheet. */
export async function exportDocument(
  context: JobContext,
  input: ExportInput,
  request: ExportRequest,
  destination: ExportDestination,
): Promise<SaveOutcome | 'shared'> {
  const { services } = context;
  const { document, source } = input;
  createExportRequestSchema(document.pageCount).parse(request);
  if (destination === 'share' && !isShareable(request)) {
    throw new AppError('ExportFailed', `Cannot share ${countFiles(request)} files at once`);
  }

  await startStage(context, 'preparing');
  const losesProtection = document.isEncrypted && request.format !== 'pdf';
  const directory = createOutputDirectory(services, document.id, losesProtection ? source : null);
  let isShared = false;
  try {
    const paths = await writeFiles(context, input, request, directory);
    await startStage(context, 'writing');
    if (destination === 'save') return await saveFiles(context, paths, request);
    await services.exportTarget.shareFiles(paths, MIME_TYPE_BY_FORMAT[request.format]);
    isShared = true;
    return 'shared';
  } finally {
    // The recipient may read shared files after the share sheet has closed.
    if (!isShared) await services.fileStore.deletePathAsync(directory);
  }
}
