export const SPACE = String.raw`[\0\t\n\f\r ]`;
export const REGULAR_CHARACTER = String.raw`[^\0\t\n\f\r ()<>[\]{}/%]`;
export const REFERENCE = String.raw`\d+${SPACE}+\d+${SPACE}+R(?![A-Z])`;

const TOKEN_ALTERNATIVES = [
  `/${REGULAR_CHARACTER}*`, // name
  REFERENCE,
  String.raw`[-+.\d]+`, // number
  `${REGULAR_CHARACTER}+`, // keyword or operator
  '<<|>>',
  '<[^<>]*>', // hexadecimal string
  `${SPACE}+`,
  String.raw`%[^\r\n]*`, // comment
  '[^]', // any other delimiter
];
const TOKEN_PATTERN = new RegExp(TOKEN_ALTERNATIVES.join('|'), 'y');
const IGNORED_TOKEN_STARTS = new Set('\0\t\n\f\r %');
const STRING_DELIMITER_PATTERN = /\\[^]|[()]/g;

/** Splits a binary string of PDF syntax into tokens. A reference such as `12 0 R` is one token. */
export class Lexer {
  constructor(
    readonly text: string,
    public position = 0,
  ) {}

  /** Returns the next token as it is written, or an empty string at the end of the text. */
  readToken(): string {
    const { text } = this;
    for (;;) {
      // Most tokens follow one space, and skipping it here halves the calls of the pattern.
      const separator = text[this.position];
      const start = separator === ' ' || separator === '\n' ? this.position + 1 : this.position;
      TOKEN_PATTERN.lastIndex = start;
      if (!TOKEN_PATTERN.test(text)) return this.skipToEnd();
      this.position = TOKEN_PATTERN.lastIndex;
      if (text[start] === '(') return this.readLiteralString();
      if (!IGNORED_TOKEN_STARTS.has(text[start] ?? '')) return text.slice(start, this.position);
    }
  }

  skipMatch(stickyPattern: RegExp): void {
    stickyPattern.lastIndex = this.position;
    if (stickyPattern.test(this.text)) this.position = stickyPattern.lastIndex;
  }

  private readLiteralString(): string {
    const start = this.position - 1;
    STRING_DELIMITER_PATTERN.lastIndex = this.position;
    for (let depth = 1; depth > 0;) {
      const delimiter = STRING_DELIMITER_PATTERN.exec(this.text)?.[0];
      if (!delimiter) return this.skipToEnd();
      if (delimiter === '(') depth += 1;
      if (delimiter === ')') depth -= 1;
    }
    this.position = STRING_DELIMITER_PATTERN.lastIndex;
    return this.text.slice(start, this.position);
  }

  private skipToEnd(): string {
    this.position = this.text.length;
    return '';
  }
}
