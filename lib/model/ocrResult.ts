export type OcrStatus =
  'searchable' | 'skipped_quality' | 'skipped_script' | 'skipped_existing_text' | 'failed';

export interface PageOcrResult {
  pageIndex: number;
  status: OcrStatus;
  confidence: number;
  latinRatio: number;
}

export interface OcrResult extends PageOcrResult {
  documentId: string;
}
