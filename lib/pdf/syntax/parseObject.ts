import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNull,
  PDFNumber,
  PDFRef,
  PDFString,
  type PDFContext,
  type PDFObject,
} from 'pdf-lib';

import { assertWithinLimit, LIMITS } from '@/lib/pdf/limits';

import type { Lexer } from './lexer';

const NUMERIC_TOKEN_PATTERN = /^[-+.\d]/;
const KEYWORD_VALUES: [string, PDFObject][] = [
  ['true', PDFBool.True],
  ['false', PDFBool.False],
  ['null', PDFNull],
];

export function parseName(token: string): PDFName {
  // PDFName decodes only upper-case escapes, and would escape the # of the others again.
  return PDFName.of(token.slice(1).replace(/#[\da-f]{2}/gi, (escape) => escape.toUpperCase()));
}

export function parseReference(token: string): PDFRef {
  // Like PDFium, ignore the generation number: only one generation of an object is in use.
  return PDFRef.of(parseInt(token, 10));
}

/** Reads the object at the lexer's position. */
export type ReadObject = (lexer: Lexer) => PDFObject;

/** Builds pdf-lib objects from tokens. Invalid syntax throws `SyntaxError`. */
export class ObjectParser {
  /** Names, numbers and references are immutable, recur often, and are slow to construct. */
  private readonly valueByToken = new Map(KEYWORD_VALUES);
  private readonly nameByToken = new Map<string, PDFName>();
  private valueCount = 0;

  constructor(private readonly context: PDFContext) {}

  readonly parseObject: ReadObject = (lexer) => {
    this.valueCount = 0;
    return this.parseValue(lexer, lexer.readToken(), 0);
  };

  private parseValue(lexer: Lexer, token: string, depth: number): PDFObject {
    if (++this.valueCount > LIMITS.valueCount) assertWithinLimit('valueCount', this.valueCount);
    const cachedValue = this.valueByToken.get(token);
    if (cachedValue) return cachedValue;
    if (token === '<<') return this.parseDict(lexer, depth + 1);
    if (token === '[') return this.parseArray(lexer, depth + 1);
    if (token[0] === '(') return PDFString.of(token.slice(1, -1));
    if (token[0] === '<' && token.length > 1) {
      return PDFHexString.of(token.replace(/[^\da-f]/gi, ''));
    }
    const value = token[0] === '/' ? parseName(token) : parseNumericToken(token);
    this.valueByToken.set(token, value);
    return value;
  }

  private parseArray(lexer: Lexer, depth: number): PDFArray {
    assertWithinLimit('nestingDepth', depth);
    const array = PDFArray.withContext(this.context);
    for (let token = lexer.readToken(); token !== ']'; token = lexer.readToken()) {
      array.push(this.parseValue(lexer, token, depth));
    }
    return array;
  }

  private parseDict(lexer: Lexer, depth: number): PDFDict {
    assertWithinLimit('nestingDepth', depth);
    const entries = new Map<PDFName, PDFObject>();
    for (let token = lexer.readToken(); token !== '>>'; token = lexer.readToken()) {
      const key = this.nameByToken.get(token) ?? this.parseKey(lexer, token);
      const valueToken = lexer.readToken();
      if (valueToken === '>>') break;
      entries.set(key, this.parseValue(lexer, valueToken, depth));
    }
    return PDFDict.fromMapWithContext(entries, this.context);
  }

  private parseKey(lexer: Lexer, token: string): PDFName {
    if (token[0] !== '/') {
      throw new SyntaxError(`The dictionary key before position ${lexer.position} is not a name`);
    }
    const key = parseName(token);
    this.nameByToken.set(token, key);
    return key;
  }
}

function parseNumericToken(token: string): PDFRef | PDFNumber {
  if (!NUMERIC_TOKEN_PATTERN.test(token)) throw new SyntaxError('A token is not a PDF object');
  if (token.endsWith('R')) return parseReference(token);
  const value = parseFloat(token);
  return PDFNumber.of(Number.isFinite(value) ? value : 0);
}
