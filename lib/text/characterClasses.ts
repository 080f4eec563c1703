// The bodies of regular expression character classes.

/** PDFium reports a hyphen at a line's end as U+0002 or U+FFFE. U+00AD is the soft hyphen. */
export const LINE_END_HYPHENS = '\\u0002\\ufffe\\u00ad';

/** Scripts without spaces between words: Thai, Lao, kana and Han. */
export const UNSPACED_LETTERS = '\\u0e00-\\u0eff\\u3040-\\u30ff\\u3400-\\u9fff';

/** The blocks of Hebrew, Arabic and the other right-to-left scripts. */
export const RIGHT_TO_LEFT_BLOCKS = '\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc';
