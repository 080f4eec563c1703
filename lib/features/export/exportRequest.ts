import { z } from 'zod';

import type { Annotation } from '@/lib/model/annotation';
import type { Document } from '@/lib/model/document';
import { MAX_JPG_QUALITY, MIN_JPG_QUALITY } from '@/lib/model/limits';
import { DEFAULT_SETTINGS } from '@/lib/model/settings';
import { MAX_SHARED_FILE_COUNT } from '@/lib/services/exportLimits';

export type ExportFormat = 'pdf' | 'png' | 'jpg';
export type ExportDestination = 'save' | 'share';

/** Page numbers from 1, both included. */
export interface PageRange {
  pageFrom: number;
  pageTo: number;
}

export interface ExportRequest extends PageRange {
  format: ExportFormat;
  jpgQuality: number;
  /** As typed. `createExportName` makes it valid. */
  fileName: string;
  includesAnnotations: boolean;
  /** Without it, rewriting a PDF that has a certificate signature is refused. */
  mayInvalidateSignature?: boolean;
  /** Pages of the range that get no image. Any other page that cannot be loaded is refused. */
  omittedPageIndexes?: number[];
}

export interface ExportJob extends ExportRequest {
  documentId: string;
  destination: ExportDestination;
  state: 'queued' | 'rendering' | 'done' | 'failed' | 'cancelled';
}

export function createExportRequestSchema(pageCount: number): z.ZodType {
  const error = `Enter 1 to ${pageCount}`;
  const pageNumber = z.int(error).min(1, error).max(pageCount, error);
  return z
    .object({
      pageFrom: pageNumber,
      pageTo: pageNumber,
      jpgQuality: z.int().min(MIN_JPG_QUALITY).max(MAX_JPG_QUALITY),
      fileName: z.string().trim().min(1, 'Enter a file name'),
    })
    .superRefine(({ pageFrom, pageTo }, context) => {
      if (pageTo >= pageFrom || pageFrom > pageCount) return;
      const message = `Enter ${pageFrom} to ${pageCount}`;
      context.addIssue({ code: 'custom', path: ['pageTo'], message });
    });
}

/** The whole document as a PDF. A note may quote what a redaction removed, so it is left out. */
export function createDefaultRequest(document: Document): ExportRequest {
  return {
    format: 'pdf',
    pageFrom: 1,
    pageTo: document.pageCount,
    jpgQuality: DEFAULT_SETTINGS.defaultJpgQuality,
    fileName: document.title,
    includesAnnotations: !document.isRedacted,
  };
}

export function countPages({ pageFrom, pageTo }: PageRange): number {
  return pageTo - pageFrom + 1;
}

export function listPageIndexes(range: PageRange): number[] {
  return Array.from({ length: countPages(range) }, (_, index) => range.pageFrom - 1 + index);
}

export function listImagePageIndexes(request: ExportRequest): number[] {
  const omittedPageIndexes = new Set(request.omittedPageIndexes);
  return listPageIndexes(request).filter((pageIndex) => !omittedPageIndexes.has(pageIndex));
}

export function countFiles(request: ExportRequest): number {
  return request.format === 'pdf' ? 1 : listImagePageIndexes(request).length;
}

export function isShareable(request: ExportRequest): boolean {
  return countFiles(request) <= MAX_SHARED_FILE_COUNT;
}

export function filterByPageRange(annotations: Annotation[], range: PageRange): Annotation[] {
  return annotations.filter(
    ({ pageIndex }) => pageIndex + 1 >= range.pageFrom && pageIndex + 1 <= range.pageTo,
  );
}

/** True when the export is the stored file, byte for byte, which needs no password. */
export function isExactCopy(
  document: Document,
  request: ExportRequest,
  annotations: Annotation[],
): boolean {
  const writesAnnotations = request.includesAnnotations && annotations.length > 0;
  return (
    request.format === 'pdf' && countPages(request) === document.pageCount && !writesAnnotations
  );
}
