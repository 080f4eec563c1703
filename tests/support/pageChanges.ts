import { type PDFDocument, PDFName } from 'pdf-lib';

import type { Document } from '@/lib/model/document';
import type { PageRect } from '@/lib/model/geometry';

import { renderPagePixels } from './inspectPdf';
import { findChangedRect } from './pixels';

type DocumentFile = Pick<Document, 'filePath'>;

/** Content that leaves a clip or a transform in force, or restores more states than it saved. */
export const UNBALANCED_CONTENTS = [
  'q q 0 0 10 10 re W n 0.5 0 0 0.5 0 0 cm',
  'Q Q 0 0 10 10 re W n 0.5 0 0 0.5 0 0 cm',
];

/** Returns a `customize` callback for `createTextPdf` that appends `content` to the first page. */
export function appendPageContent(content: string) {
  return (pdf: PDFDocument) => {
    const { node } = pdf.getPage(0);
    const streamRef = pdf.context.register(pdf.context.stream(content));
    const contents = [...(node.normalizedEntries().Contents?.asArray() ?? []), streamRef];
    node.set(PDFName.of('Contents'), pdf.context.obj(contents));
  };
}

/** Renders one page of both files, and returns the bounds of the difference, or null. */
export async function findPageChange(source: DocumentFile, copy: DocumentFile, pageIndex = 0) {
  return findChangedRect(
    await renderPagePixels(source.filePath, { pageIndex }),
    await renderPagePixels(copy.filePath, { pageIndex }),
  );
}

/** Matches a rectangle whose values are each within 0.016 of the page of those given. */
export function matchRect(rect: Partial<PageRect>) {
  const entries = Object.entries(rect).map(([key, value]) => [key, expect.closeTo(value, 1.5)]);
  return expect.objectContaining(Object.fromEntries(entries));
}

/** Returns the largest difference between the values of two rectangles. */
export function getRectDistance(first: PageRect, second: PageRect) {
  return Math.max(
    ...(['x', 'y', 'w', 'h'] as const).map((key) => Math.abs(first[key] - second[key])),
  );
}
