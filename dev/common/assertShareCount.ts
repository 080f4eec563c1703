import { AppError } from '@/lib/model/errors';

/** The limit of `device/exportTarget.ts`, which an intent's size imposes. */
const MAX_SHARED_FILE_COUNT = 500;

export function assertShareCount({ length }: string[]): void {
  if (length >= 1 && length <= MAX_SHARED_FILE_COUNT) return;
  throw new AppError('ExportFailed', `Cannot share ${length} files in one intent`);
}
