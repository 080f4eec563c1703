import type { PageRect } from './geometry';

export type AnnotationType = 'highlight' | 'underline' | 'note';

export interface Annotation {
  id: string;
  documentId: string;
  pageIndex: number;
  type: AnnotationType;
  /** Bounds `lineRects` for a highlight or underline; the icon's box for a note. */
  rect: PageRect;
  /** One rectangle per marked line. Empty for a note. */
  lineRects: PageRect[];
  /** `#RRGGBB`. */
  color: string;
  text: string | null;
  /** ISO 8601, UTC. */
  createdAt: string;
}
