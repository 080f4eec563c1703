import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { subDays } from 'date-fns/subDays';

import { BYTES_PER_MEGABYTE } from '@/lib/model/limits';

/** Uses decimal units, as Android and upload forms do: "96 KB", "1.4 MB", "86 MB". */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1000);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = sizeBytes / BYTES_PER_MEGABYTE;
  if (megabytes < 10) return `${Number(megabytes.toFixed(1))} MB`;
  if (Math.round(megabytes) < 1000) return `${Math.round(megabytes)} MB`;
  return `${Number((megabytes / 1000).toFixed(1))} GB`;
}

/** `noun` is a singular whose plural ends in "s": "1 page", "12 pages". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "Today", "Yesterday", "4 Jan", or "4 Jan 2026" for another year. */
export function formatDate(isoDate: string, now: Date = new Date()): string {
  const date = new Date(isoDate);
  if (isSameDay(date, now)) return 'Today';
  if (isSameDay(date, subDays(now, 1))) return 'Yesterday';
  return format(date, date.getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy');
}

export function formatDateTime(isoDate: string): string {
  return format(new Date(isoDate), "d MMM yyyy 'at' HH:mm");
}

/** Returns "Page 3" or "Pages 3 to 5". The numbers start at 1. */
export function formatPageRange(firstNumber: number, lastNumber: number): string {
  return firstNumber === lastNumber
    ? `Page ${firstNumber}`
    : `Pages ${firstNumber} to ${lastNumber}`;
}

/** Returns "page 3", or "pages 1, 4 to 7 and 9". `pageIndexes` is ascending and not empty. */
export function formatPageList(pageIndexes: number[]): string {
  const runs: number[][] = [];
  for (const pageIndex of pageIndexes) {
    const run = runs.at(-1);
    if (run?.at(-1) === pageIndex) run.push(pageIndex + 1);
    else runs.push([pageIndex + 1]);
  }
  const parts = runs.flatMap<string | number>((run) =>
    run.length > 2 ? `${run[0]} to ${run.at(-1)}` : run,
  );
  const list = [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
  return `${pageIndexes.length === 1 ? 'page' : 'pages'} ${list}`;
}
