import { AppError } from '@/lib/model/errors';
import { MAX_SHARED_FILE_COUNT } from '@/lib/services/exportLimits';

export function assertShareCount({ length }: string[]): void {
  if (length >= 1 && length <= MAX_SHARED_FILE_COUNT) return;
  throw new AppError('ExportFailed', `Cannot share ${length} files in one intent`);
}
