import { AppError } from '@/lib/model/errors';
import { MAX_FILE_SIZE_BYTES, MAX_PAGE_COUNT } from '@/lib/model/limits';

export function assertFileSizeWithinLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new AppError('FileTooLarge', `sizeBytes ${sizeBytes} is above ${MAX_FILE_SIZE_BYTES}`);
  }
}

export function assertPageCountWithinLimit(pageCount: number): void {
  if (pageCount > MAX_PAGE_COUNT) {
    throw new AppError('FileTooLarge', `pageCount ${pageCount} is above ${MAX_PAGE_COUNT}`);
  }
}
