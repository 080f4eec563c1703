import { createRawPdf, readRawPdf } from '@/tests/support/rawPdf';

import { hasCertificateSignature } from './hasCertificateSignature';

test.each([
  ['a signed field', '<</FT/Sig/V<</ByteRange[0 1 2 3]>>>>', true],
  ['a signed field in a group', '<</Kids[<</FT/Sig/V<</ByteRange[0 1 2 3]>>>>]>>', true],
  ['an empty signature field', '<</FT/Sig>>', false],
  ['a field that is its own child', '<</Kids[3 0 R]>>', false],
])('hasCertificateSignature of a file with %s', async (_name, field, expectedResult) => {
  const file = createRawPdf({ catalog: '/AcroForm<</Fields[3 0 R]>>', objects: { 3: field } });

  expect(hasCertificateSignature(await readRawPdf(file))).toBe(expectedResult);
});
