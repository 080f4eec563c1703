import { z } from 'zod';

import { MAX_PASSWORD_BYTE_COUNT, preparePassword } from '@/lib/documents/password';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/lib/model/limits';
import { RIGHT_TO_LEFT_BLOCKS } from '@/lib/text/characterClasses';

// Revision 6 hashes the first 127 bytes of a password's SASLprep form (RFC 4013), but many readers
// hash it as typed. These rules accept only passwords for which both give the same bytes.

/** A character above U+FFFF, or a variation selector. */
const EMOJI_CHARACTER = /[\u{10000}-\u{10FFFF}]|[\uFE00-\uFE0F]/u;
/** Controls, format characters and separators, and the marks that SASLprep deletes. */
const INVISIBLE_CHARACTER = /[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]|\u034F|[\u180B-\u180D]/u;
/** The other characters that SASLprep prohibits or replaces, and that NFKC leaves as they are. */
const PROHIBITED_CHARACTER = /[\p{Co}\p{Cs}\p{Cn}\u1680\u1806\u2FF0-\u2FFB\uFFFC\uFFFD]/u;
const RIGHT_TO_LEFT_CHARACTER = new RegExp(`[${RIGHT_TO_LEFT_BLOCKS}]`);

function listLetters(text: string): string[] {
  return text.match(/\p{L}/gu) ?? [];
}

function countRightToLeftLetters(text: string): number {
  return listLetters(text).filter((letter) => RIGHT_TO_LEFT_CHARACTER.test(letter)).length;
}

function hasOneDirection(password: string): boolean {
  return [0, listLetters(password).length].includes(countRightToLeftLetters(password));
}

function hasValidEnds(password: string): boolean {
  const ends = password.slice(0, 1) + password.slice(-1);
  return countRightToLeftLetters(password) === 0 || countRightToLeftLetters(ends) === 2;
}

function isCutBetweenCharacters(password: string): boolean {
  const preparedPassword = preparePassword(password);
  return (
    preparedPassword === password ||
    new TextEncoder().encode(preparedPassword).length === MAX_PASSWORD_BYTE_COUNT
  );
}

/** The first issue names the cause that the user should fix first. */
export const passwordSchema = z
  .string()
  .refine(
    (password) => !EMOJI_CHARACTER.test(password),
    "Remove emoji and rare characters. They don't work in every PDF app.",
  )
  .refine(
    (password) => !INVISIBLE_CHARACTER.test(password),
    'This has an invisible character, such as a tab. Type the password instead of pasting it.',
  )
  .refine(
    (password) => !PROHIBITED_CHARACTER.test(password),
    "This has a special symbol that PDF passwords don't allow.",
  )
  .refine(
    (password) => password.normalize('NFKC') === password,
    "Use plain characters. Superscripts, ligatures, loose accents and no-break spaces don't work in every PDF app.",
  )
  .refine(
    hasOneDirection,
    "Don't mix right-to-left letters, such as Arabic or Hebrew, with others.",
  )
  .refine(hasValidEnds, 'A right-to-left password must start and end with a letter.')
  .max(MAX_PASSWORD_LENGTH, `Use up to ${MAX_PASSWORD_LENGTH} characters`)
  .refine(isCutBetweenCharacters, 'Too long for a PDF password in this alphabet. Shorten it.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`);
