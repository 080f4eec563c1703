import { ANNOTATION_TYPES } from '@/components/annotations/annotationStyles';
import {
  countFiles,
  type ExportRequest,
  type PageRange,
} from '@/lib/features/export/exportRequest';
import type { Annotation } from '@/lib/model/annotation';
import { formatCount, formatPageList, formatPageRange } from '@/lib/text/format';

/** Returns "1 PDF" or, for example, "3 images". */
export function describeFiles(request: ExportRequest): string {
  return formatCount(countFiles(request), request.format === 'pdf' ? 'PDF' : 'image');
}

export function describePageRange({ pageFrom, pageTo }: PageRange): string {
  return formatPageRange(pageFrom, pageTo);
}

export function describeDamagedPages(pageIndexes: number[]): string {
  return `This file is damaged, and Sheaf can't read ${formatPageList(pageIndexes)}.`;
}

/** Returns, for example, "2 highlights, 1 note". */
export function describeAnnotations(annotations: Annotation[]): string {
  const counts = ANNOTATION_TYPES.flatMap((type) => {
    const count = annotations.filter((annotation) => annotation.type === type).length;
    return count > 0 ? [formatCount(count, type)] : [];
  });
  return counts.join(', ') || 'None on these pages';
}
