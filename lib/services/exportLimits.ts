/** `ExportTarget.shareFiles` refuses more: an intent and its URIs must fit Android's 1 MB buffer. */
export const MAX_SHARED_FILE_COUNT = 500;
