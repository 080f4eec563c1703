import { AppError } from '@/lib/model/errors';

/** The file at `path` is encrypted or inconsistent. A copy rewritten by `PdfEngine` may be readable. */
export class MalformedPdfError extends AppError {
  constructor(
    readonly path: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super('Corrupt', message, options);
    this.name = 'MalformedPdfError';
  }
}
