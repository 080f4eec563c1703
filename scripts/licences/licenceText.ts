import { readFileSync } from 'node:fs';

export interface Licence {
  name: string;
  /** An SPDX expression. */
  type: string;
  text: string;
}

/** Joins the lines of each paragraph, because a phone is narrower than 80 columns. */
export function readLicenceText(path: string): string {
  return readFileSync(path, 'utf8')
    .replace(/^\/\/ ?/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean)
    .join('\n\n');
}

export function createMitText(copyrightNotice: string): string {
  return `${copyrightNotice}\n\n${readLicenceText('scripts/licences/texts/mit.txt')}`;
}
