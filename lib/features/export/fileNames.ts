import { truncateToUtf8Bytes } from '@/lib/text/truncateText';

/** File systems allow 255 bytes. The rest is for a page number, a numeric suffix and the extension. */
const MAX_BASE_NAME_BYTE_COUNT = 200;
const DEFAULT_BASE_NAME = 'Document';
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Turns a title into a file name, without extension, that FAT, NTFS and ext4 all accept. */
export function createBaseName(title: string): string {
  const validName = title
    .replace(/[\\/:|]/g, '-')
    .replace(/[*?"<>\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu, '')
    .replace(/^[\s.]+/, '');
  const baseName = truncateToUtf8Bytes(validName, MAX_BASE_NAME_BYTE_COUNT)
    .replace(/[\s.]+$/, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return baseName || DEFAULT_BASE_NAME;
}

/** Like `createBaseName`, and drops an extension that the user typed. */
export function createExportName(fileName: string): string {
  return createBaseName(fileName.replace(/\.(pdf|png|jpe?g)\s*$/i, ''));
}

/** Pads the page number to the width of `pageCount`, so that the names sort in page order. */
export function createPageName(baseName: string, pageIndex: number, pageCount: number): string {
  if (pageCount === 1) return baseName;
  return `${baseName} - page ${String(pageIndex + 1).padStart(String(pageCount).length, '0')}`;
}

/** Appends " (2)", " (3)" and so on until the name differs from `usedNames` in any case. */
export function createUniqueName(baseName: string, usedNames: string[]): string {
  const lowercaseNames = new Set(usedNames.map((name) => name.toLowerCase()));
  let name = baseName;
  for (let count = 2; lowercaseNames.has(name.toLowerCase()); count++)
    name = `${baseName} (${count})`;
  return name;
}
