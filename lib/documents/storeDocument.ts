import type { Annotation } from '@/lib/model/annotation';
import type { Document, Operation } from '@/lib/model/document';
import type { PageOcrResult } from '@/lib/model/ocrResult';
import type { DocumentRecord } from '@/lib/storage/documentRepo';

import type { JobContext } from './context';
import { deleteOrphanFiles } from './deleteOrphanFiles';
import type { OpenPdfFile } from './openPdfFile';
import { renderThumbnail } from './renderThumbnail';
import { normalizeTitle } from './titles';

export interface NewDocument {
  /** A file in a temporary directory. It moves into the library. */
  file: OpenPdfFile;
  title: string;
  operation: Operation;
  isSearchable: boolean;
  /** The documents that it was made from, the parent first. */
  sources?: Document[];
  ancestorIds?: string[];
  /** Stored under new ids. */
  annotations?: Annotation[];
  ocrResults?: PageOcrResult[];
}

interface FileMove {
  sourcePath: string;
  destinationPath: string;
}

function createDocumentRecord({ services }: JobContext, newDocument: NewDocument): DocumentRecord {
  const {
    file,
    operation,
    sources = [],
    ancestorIds = [],
    annotations = [],
    ocrResults = [],
  } = newDocument;
  const id = services.createUuid();
  const basePath = `${services.fileStore.libraryDirectory}/${id}`;
  const createdAt = new Date().toISOString();
  const isEncrypted = file.password !== null;
  return {
    document: {
      id,
      title: normalizeTitle(newDocument.title),
      filePath: `${basePath}.pdf`,
      parentId: sources[0]?.id ?? null,
      operation,
      pageCount: file.pageCount,
      sizeBytes: services.fileStore.getFileSize(file.path),
      isSearchable: newDocument.isSearchable,
      isEncrypted,
      isSigned: operation === 'sign' || sources.some((source) => source.isSigned),
      isRedacted: operation === 'redact' || sources.some((source) => source.isRedacted),
      isWatermarked: operation === 'watermark' || sources.some((source) => source.isWatermarked),
      createdAt,
      updatedAt: createdAt,
      thumbnailPath: isEncrypted ? null : `${basePath}.jpg`,
      isFavourite: false,
      lastPageIndex: 0,
    },
    ancestorIds,
    annotations: annotations.map((annotation) => ({
      ...annotation,
      id: services.createUuid(),
      documentId: id,
    })),
    ocrResults,
  };
}

async function commitDocument(
  context: JobContext,
  record: DocumentRecord,
  moves: FileMove[],
): Promise<void> {
  const destinationPaths = moves.map((move) => move.destinationPath);
  try {
    await context.repo.orphanFiles.addOrphanFiles(destinationPaths);
    for (const { sourcePath, destinationPath } of moves) {
      await context.services.fileStore.moveFile(sourcePath, destinationPath);
    }
    await context.yieldControl();
    await context.repo.documents.insertDocument(record);
  } catch (error) {
    await deleteOrphanFiles(context, destinationPaths);
    throw error;
  }
}

/** Adds a finished file to the library, whole or not at all. Every new document ends here. */
export async function storeDocument(
  context: JobContext,
  newDocument: NewDocument,
): Promise<Document> {
  const record = createDocumentRecord(context, newDocument);
  const { filePath, thumbnailPath } = record.document;
  const moves = [{ sourcePath: newDocument.file.path, destinationPath: filePath }];
  if (thumbnailPath !== null) {
    const sourcePath = await renderThumbnail(context.services.pdfEngine, newDocument.file);
    moves.push({ sourcePath, destinationPath: thumbnailPath });
  }
  await commitDocument(context, record, moves);
  return record.document;
}
