import { AppError } from '@/lib/model/errors';

export class SizeLimitError extends AppError {
  constructor(
    targetBytes: number,
    /** The lowest limit that can be met. It is the document's own size when nothing can be saved. */
    readonly smallestSizeBytes: number,
  ) {
    super('SizeLimitUnreachable', `targetBytes ${targetBytes} is below ${smallestSizeBytes}`);
    this.name = 'SizeLimitError';
  }
}
