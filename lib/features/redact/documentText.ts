import type { PageRect } from '@/lib/model/geometry';
import type { PageCharacters } from '@/lib/services/pdfEngine';

export interface AnnotationText {
  text: string;
  /** The value of a form field. Empty for any other annotation. */
  fieldValue: string;
  rect: PageRect;
}

export interface PageText {
  text: string;
  /** True when `text` is an invisible layer over a scan, so that its boxes are approximate. */
  isTextLayer: boolean;
  /** What OCR read from the pixels, for a page whose own text does not tell what it shows. */
  recognizedCharacters: PageCharacters | null;
  /** The PDF's own annotations and form fields. */
  annotations: AnnotationText[];
}

/** Everything that a search reads. It is read once and kept in memory, because OCR is slow. */
export interface DocumentText {
  pages: PageText[];
  /** The pages whose pixels OCR could not read. */
  unsearchablePageIndexes: number[];
}
