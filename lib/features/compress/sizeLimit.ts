import { BYTES_PER_MEGABYTE } from '@/lib/model/limits';

/** The most common limit of upload forms. */
export const DEFAULT_LIMIT_BYTES = 2 * BYTES_PER_MEGABYTE;

/** Parses megabytes with a decimal point or comma into bytes. Returns null below 0.01 MB. */
export function parseSizeLimit(text: string): number | null {
  const number = text.trim().replace(',', '.');
  if (!/^\d*\.?\d*$/.test(number)) return null;
  const limitBytes = Math.round(Number(number) * BYTES_PER_MEGABYTE);
  return limitBytes >= 0.01 * BYTES_PER_MEGABYTE ? limitBytes : null;
}

/** Unlike `formatFileSize`, it does not round: a limit of 12.5 MB is not "13 MB". */
export function formatSizeLimit(limitBytes: number): string {
  return limitBytes < BYTES_PER_MEGABYTE
    ? `${limitBytes / 1000} KB`
    : `${limitBytes / BYTES_PER_MEGABYTE} MB`;
}

/** Returns the nearest round limit that `sizeBytes` meets. */
export function roundUpToLimit(sizeBytes: number): number {
  const stepBytes = sizeBytes < BYTES_PER_MEGABYTE ? 1000 : 0.1 * BYTES_PER_MEGABYTE;
  return Math.ceil(sizeBytes / stepBytes) * stepBytes;
}
