const SPACE = String.raw`[\0\t\n\f\r ]`;
const REGULAR_CHARACTER = String.raw`[^\0\t\n\f\r ()<>[\]{}/%]`;

const SPACES_AND_COMMENTS = String.raw`${SPACE}*(?:%[^\r\n]*${SPACE}*)*`;
const TOKEN_ALTERNATIVES = [
  `/${REGULAR_CHARACTER}*`, // name
  String.raw`\d+${SPACE}+\d+${SPACE}+R(?![A-Z])`, // reference
  String.raw`[-+.\d]+`, // number
  `${REGULAR_CHARACTER}+`, // keyword or operator
  '<<|>>',
  '<[^<>]*>', // hexadecimal string
  '[^]?', // any other delimiter, or the end: the pattern cannot fail, so it never backtracks far
];
const TOKEN_PATTERN = new RegExp(`${SPACES_AND_COMMENTS}(${TOKEN_ALTERNATIVES.join('|')})`, 'y');
const STRING_DELIMITER_PATTERN = /\\[^]|[()]/g;

/** Splits a binary string of PDF syntax into tokens. A reference such as `12 0 R` is one token. */
export class Lexer {
  constructor(
    readonly text: string,
    public position = 0,
  ) {}

  /** Returns the next token as it is written, or an empty string at the end of the text. */
  readToken(): string {
    TOKEN_PATTERN.lastIndex = this.position;
    const token = TOKEN_PATTERN.exec(this.text)?.[1];
    if (!token) return this.skipToEnd();
    this.position = TOKEN_PATTERN.lastIndex;
    return token === '(' ? this.readLiteralString() : token;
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
