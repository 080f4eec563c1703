import type { LocatedHit } from '@/dev/common/locateSearchHits';
import type { JobContext } from '@/lib/documents/context';
import type { OpenDocument } from '@/lib/documents/openDocument';
import type { Document } from '@/lib/model/document';
import type { PageOcrResult } from '@/lib/model/ocrResult';

export interface StepResult {
  /** The next step's source. */
  document: Document;
  /** The password of `document`, when it differs from that of the source. */
  password?: string | null;
  searchHits?: LocatedHit[];
  ocrResults?: PageOcrResult[];
}

/** `steps/<operation>.ts` exports one as `runStep`. It receives the step's JSON object. */
export type Step<Parameters> = (
  context: JobContext,
  source: OpenDocument,
  parameters: Parameters,
) => Promise<StepResult>;
