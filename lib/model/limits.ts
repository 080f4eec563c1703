export const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_FILE_SIZE_BYTES = 200 * 1024 * 1024;
export const MAX_PAGE_COUNT = 2000;
export const MAX_SCAN_PAGE_COUNT = 20;
export const MAX_IMAGE_SIDE_PX = 3508;

export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTE_LENGTH = 500;
export const MAX_TYPED_SIGNATURE_LENGTH = 60;
export const MAX_WATERMARK_LENGTH = 80;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const MIN_JPG_QUALITY = 60;
export const MAX_JPG_QUALITY = 100;
