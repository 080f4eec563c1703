export const PASSWORD_STRENGTHS = ['weak', 'fair', 'good', 'strong'] as const;
export type PasswordStrength = (typeof PASSWORD_STRENGTHS)[number];

const CHARACTER_CLASSES = [
  { pattern: /[a-z]/, size: 26 },
  { pattern: /[A-Z]/, size: 26 },
  { pattern: /\d/, size: 10 },
  { pattern: /[^a-zA-Z\d]/, size: 33 },
];
const COMMON_FRAGMENT =
  /p[a@]ssw[o0]rd|qwerty(uiop)?|asdf(ghjkl)?|letmein|welcome|iloveyou|admin/gi;
const YEAR = /(19|20)\d\d/g;
const REPEATED_FRAGMENT = /(.{2,}?)\1+/g;

/** A common word, a year, a repetition and a run such as "1234" each add almost nothing. */
function countUnpredictableCharacters(password: string): number {
  const text = password
    .replace(REPEATED_FRAGMENT, '$1')
    .replace(COMMON_FRAGMENT, '*')
    .replace(YEAR, '0');
  const codes = [...text].map((character) => character.charCodeAt(0));
  return codes.filter((code, index) => Math.abs(code - (codes[index - 1] ?? Infinity)) > 1).length;
}

/** A hint from the length and the variety of characters. It knows no dictionary. */
export function estimatePasswordStrength(password: string): PasswordStrength {
  const alphabetSize = CHARACTER_CLASSES.filter(({ pattern }) => pattern.test(password)).reduce(
    (sum, { size }) => sum + size,
    1,
  );
  const entropyBits = countUnpredictableCharacters(password) * Math.log2(alphabetSize);
  if (entropyBits < 45) return 'weak';
  if (entropyBits < 65) return 'fair';
  return entropyBits < 100 ? 'good' : 'strong';
}
