import { AppError, type ErrorCode } from './errors';
import { MAX_PAGE_COUNT, MAX_SCAN_PAGE_COUNT } from './limits';

export interface ErrorDescription {
  message: string;
  nextStep: string;
}

const DESCRIPTION_BY_CODE: Record<ErrorCode, ErrorDescription> = {
  Cancelled: { message: 'Cancelled', nextStep: 'Nothing was changed.' },
  WrongPassword: { message: 'Incorrect password', nextStep: 'Check it and try again.' },
  Corrupt: {
    message: "This file can't be opened",
    nextStep: 'It may be damaged or of another type. Try getting it again from its source.',
  },
  FileTooLarge: {
    message: 'File too large',
    nextStep: `Sheaf works with files of up to 200 MB and ${MAX_PAGE_COUNT} pages.`,
  },
  TooComplex: {
    message: 'This file is too complex to edit',
    nextStep: 'You can still read and share it. To edit it, export its pages as images first.',
  },
  TooManyScanPages: {
    message: `Up to ${MAX_SCAN_PAGE_COUNT} pages per scan`,
    nextStep: 'Create this PDF, scan the rest, then merge the two.',
  },
  LowStorage: {
    message: 'Not enough storage',
    nextStep: 'Free up some space on your phone, then try again.',
  },
  FileMissing: {
    message: "This document's file is missing",
    nextStep: 'Delete it from the library, then import or scan it again.',
  },
  DecryptionFailed: {
    message: "This file's protection isn't supported",
    nextStep: 'You can still read and share it. To edit it, export its pages as images first.',
  },
  UnsupportedPassword: {
    message: "This password can't be used",
    nextStep: 'Some of its characters would not work in other PDF apps. Choose another one.',
  },
  OutOfMemory: {
    message: 'Not enough memory',
    nextStep: 'Close other apps and try again, or work on fewer pages at a time.',
  },
  OutputInvalid: {
    message: "The copy didn't come out right",
    nextStep: 'It was discarded, and your original is unchanged. Try again.',
  },
  OcrUnavailable: {
    message: "Text recognition isn't available",
    nextStep: 'Close Sheaf, open it again and retry.',
  },
  RedactionUnverified: {
    message: "The redaction couldn't be verified",
    nextStep: 'The copy was discarded so that nothing can leak. Check your marks and try again.',
  },
  SizeLimitUnreachable: {
    message: "This document can't fit that limit",
    nextStep: 'Choose a higher limit, or remove some pages first.',
  },
  ExportFailed: {
    message: "The file couldn't be saved or shared",
    nextStep: 'Try again, or choose another location.',
  },
  MigrationFailed: {
    message: "Your library couldn't be opened",
    nextStep: 'Your documents are untouched. Free up some space, then try again.',
  },
  NewerDatabase: {
    message: 'Your library needs a newer Sheaf',
    nextStep: 'Your documents are untouched. Update Sheaf to open them.',
  },
};

const UNEXPECTED_ERROR_DESCRIPTION: ErrorDescription = {
  message: 'Something went wrong',
  nextStep: 'Your documents are unchanged. Try again.',
};

/** Maps any thrown value to the words that the user sees. */
export function describeError(error: unknown): ErrorDescription {
  return error instanceof AppError ? DESCRIPTION_BY_CODE[error.code] : UNEXPECTED_ERROR_DESCRIPTION;
}
