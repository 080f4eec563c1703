import type { Operation } from '@/lib/model/document';
import { MAX_TITLE_LENGTH } from '@/lib/model/limits';
import { truncateToLength } from '@/lib/text/truncateText';

export type DerivedOperation = Exclude<Operation, 'import_pdf' | 'import_image' | 'scan'>;

const DEFAULT_TITLE = 'Untitled';

const SUFFIX_BY_OPERATION: Record<DerivedOperation, string> = {
  ocr: 'OCR',
  sign: 'signed',
  encrypt: 'protected',
  redact: 'redacted',
  watermark: 'watermarked',
  decrypt: 'unlocked',
  compress: 'compressed',
  edit_pages: 'edited',
  extract_pages: 'extract',
  merge: 'merged',
};
const TRAILING_SUFFIX = new RegExp(` \\((${Object.values(SUFFIX_BY_OPERATION).join('|')})\\)$`);

/** Returns `text` as one line of 1 to `MAX_TITLE_LENGTH` characters. */
export function normalizeTitle(text: string): string {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return truncateToLength(line, MAX_TITLE_LENGTH).trimEnd() || DEFAULT_TITLE;
}

/** Appends the operation's suffix, replacing an earlier one. */
export function createCopyTitle(sourceTitle: string, operation: DerivedOperation): string {
  const suffix = ` (${SUFFIX_BY_OPERATION[operation]})`;
  const baseTitle = normalizeTitle(sourceTitle.replace(TRAILING_SUFFIX, ''));
  return truncateToLength(baseTitle, MAX_TITLE_LENGTH - suffix.length).trimEnd() + suffix;
}
