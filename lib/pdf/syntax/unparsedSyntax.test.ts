import { Lexer } from './lexer';
import { readUnparsedSyntax, UnparsedSyntax } from './unparsedSyntax';

test.each([
  ['nested dictionaries and arrays', '<</A[1 2 0 R<</B<</C true>>>>]>>'],
  ['delimiters inside a string', String.raw`<</A(>> ] \) % #)>>`],
  ['a hexadecimal string before the end', '<</A<4F 4b>>>'],
])('an object with %s is read to its end, and no further', (_name, text) => {
  expect(readUnparsedSyntax(new Lexer(`\n${text} <</Next 1>>`))?.text).toBe(text);
});

test.each([
  ['a stream', '<</Length 0>>\r\nstream'],
  ['a stream after a null character', '<</Length 0>>\0stream'],
  ['a stream after a comment', '<</Length 0>> % note\nstream'],
  ['a comment', '<</A 1 % secret\n>>'],
  ['an escaped name', '<</Type/P#61ge>>'],
  ['a name with spaces', '<</BaseFont/Times New Roman>>'],
  ['a number that is not one', '[NaN 0]'],
  ['a nested string', '<</A(a(b)c)>>'],
  ['mismatched delimiters', '<</A[1>>]'],
  ['a cut-off dictionary', '<</A<</B 1>>'],
  ['five levels', '[[[[[1]]]]]'],
  ['a lone reference', '3 0 R'],
])('%s is left to the parser', (_name, text) => {
  const lexer = new Lexer(text);

  expect([readUnparsedSyntax(lexer), lexer.position]).toEqual([undefined, 0]);
});

test.each([
  ['after a name that ends in a digit', '<</F1 3 0 R>>', '<</F1 [3]>>'],
  ['after numbers', '[0 1 2 3 0 R]', '[0 1 2 [3]]'],
  ['without a space between them', '[3 0 R4\n0\nR]', '[[3][4]]'],
  ['but not inside a string', String.raw`[(\) 3 0 R) 4 0 R]`, String.raw`[(\) 3 0 R) [4]]`],
])('references are replaced %s', (_name, text, expectedText) => {
  const result = new UnparsedSyntax(text).replaceReferences((ref) => `[${ref.objectNumber}]`);

  expect(result).toBe(expectedText);
});
