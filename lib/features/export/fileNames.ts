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

/** Appends " (2)", " (3)" and so on until the name differs from `usedNames` in any case. */
export function createUniqueName(baseName: string, usedNames: string[]): string {
  const lowercaseNames = new Set(usedNames.map((name) => name.toLowerCase()));
  let name = baseName;
  for (let count = 2; lowercaseNames.has(name.toLowerCase()); count++)
    name = `${baseName} (${count})`;
  return name;
}
