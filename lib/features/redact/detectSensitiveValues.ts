import { hasValidIbanChecksum, hasValidLuhnChecksum } from './checksums';

export type SensitiveValueKind = 'iban' | 'card' | 'account' | 'email' | 'phone';

export interface SensitiveValue {
  kind: SensitiveValueKind;
  text: string;
}

interface Detector {
  kind: SensitiveValueKind;
  /** Its first group captures a candidate. Every quantifier is bounded, so matching is linear. */
  pattern: RegExp;
  /** Returns the valid values in a candidate, which can include neighbouring numbers. */
  extractValues(candidate: string): string[];
}

const MIN_PHONE_DIGIT_COUNT = 9;
const MAX_PHONE_DIGIT_COUNT = 15;
const MAX_GROUP_COUNT = 9;
const DATE_PATTERN = /^\d{1,2}[.-]\d{1,2}[.-]\d{2}(\d{2})?(\s|$)/;

function removeSeparators(text: string): string {
  return text.replace(/[^A-Za-z0-9]/g, '');
}

function isIban(text: string): boolean {
  const iban = removeSeparators(text);
  return /^[A-Z]{2}\d{2}[A-Z0-9]{11,30}$/.test(iban) && hasValidIbanChecksum(iban);
}

function isCardNumber(text: string): boolean {
  const digits = removeSeparators(text);
  const hasCardGrouping = /^(\d+|\d{4}([ -]\d{4,6}){2,3}([ -]\d{1,3})?)$/.test(text);
  return hasCardGrouping && /^[2-6]\d{12,18}$/.test(digits) && hasValidLuhnChecksum(digits);
}

function isPhoneNumber(text: string): boolean {
  const digitCount = removeSeparators(text).length;
  if (digitCount < MIN_PHONE_DIGIT_COUNT || digitCount > MAX_PHONE_DIGIT_COUNT) return false;
  const hasDiallingPrefix = /^(\+|\(?0)/.test(text) && !DATE_PATTERN.test(text);
  return hasDiallingPrefix || /^(1[ .-])?(\(\d{3}\) ?|\d{3}[.-])\d{3}[ .-]\d{4}$/.test(text);
}

/** Returns the longest non-overlapping runs of space-separated groups that `isValid` accepts. */
function extractValidRuns(candidate: string, isValid: (text: string) => boolean): string[] {
  const groups = candidate.split(' ');
  const runs: string[] = [];
  for (let start = 0; start < groups.length; start++) {
    for (let end = Math.min(groups.length, start + MAX_GROUP_COUNT); end > start; end--) {
      const run = groups.slice(start, end).join(' ');
      if (!isValid(run)) continue;
      runs.push(run);
      start = end - 1;
      break;
    }
  }
  return runs;
}

/** In order of precedence: the digits of an IBAN are not also a card or phone number. */
const DETECTORS: Detector[] = [
  {
    kind: 'email',
    pattern: /([\w.%+\u00C0-\u024F-]{1,64}@(?:[\w\u00C0-\u024F-]{1,63}\.){1,5}[A-Za-z]{2,24})/g,
    extractValues: (candidate) => [candidate],
  },
  {
    kind: 'iban',
    pattern: /\b([A-Z]{2}\d{2}(?:[ -]?[A-Z0-9]){11,100})/g,
    extractValues: (candidate) => extractValidRuns(candidate, isIban),
  },
  {
    kind: 'card',
    pattern: /\b(\d(?:[ -]?\d){12,100})\b/g,
    extractValues: (candidate) => extractValidRuns(candidate, isCardNumber),
  },
  {
    kind: 'account',
    pattern:
      /\b(?:account|acct|a\/c)\.? ?(?:number|no|nr|#)?[.: \r\n]{0,4}(\d(?:[ -]?\d){6,19})\b(?![.,]\d)/gi,
    extractValues: (candidate) => [candidate],
  },
  {
    kind: 'phone',
    pattern: /(?:^|[^\w.,/+(-])([+(]{0,2}\d(?:[ ().-]{0,2}\d){8,100})\b(?![.,]\d)/g,
    extractValues: (candidate) => extractValidRuns(candidate, isPhoneNumber),
  },
];

/** Returns one entry for each occurrence of a value that is usually private. */
export function detectSensitiveValues(text: string): SensitiveValue[] {
  const values: SensitiveValue[] = [];
  let remainingText = text.replace(/[ \t\u00A0\u2009\u202F]+/g, ' ').replace(/[‐-–]/g, '-');
  for (const { kind, pattern, extractValues } of DETECTORS) {
    remainingText = remainingText.replace(pattern, (match, candidate: string) => {
      const valueTexts = extractValues(candidate);
      values.push(...valueTexts.map((valueText) => ({ kind, text: valueText })));
      return valueTexts.reduce((rest, valueText) => rest.replace(valueText, '|'), match);
    });
  }
  return values;
}
