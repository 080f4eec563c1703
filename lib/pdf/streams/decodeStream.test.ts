import { createHash } from 'node:crypto';
import { deflateSync } from 'node:zlib';

import fc from 'fast-check';
import { PDFContext } from 'pdf-lib';

import { decodeStream } from './decodeStream';

function decodeData(data, dict) {
  const bytes = typeof data === 'string' ? data : new Uint8Array(data);
  return Buffer.from(decodeStream(PDFContext.create().stream(bytes, dict)));
}

test('Flate data of any length and compressibility is restored', () => {
  const runs = fc.array(fc.tuple(fc.uint8Array({ maxLength: 3000, size: 'max' }), fc.nat(40_000)));

  fc.assert(
    fc.property(runs, (parts) => {
      const data = Buffer.concat(
        parts.flatMap(([bytes, zeroCount]) => [bytes, Buffer.alloc(zeroCount)]),
      );

      expect(decodeData(deflateSync(data), { Filter: 'FlateDecode' }).equals(data)).toBe(true);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('truncated Flate data gives what precedes the cut', () => {
  const data = createHash('shake256', { outputLength: 3000 }).digest();

  const decoded = decodeData(deflateSync(data).subarray(0, 1007), { Filter: 'FlateDecode' });

  expect(decoded).toEqual(data.subarray(0, 1000));
});

test('filters apply in order', () => {
  const hexText = `${deflateSync('text').toString('hex')}>`;

  expect(decodeData(hexText, { Filter: ['AHx', 'FlateDecode'] }).toString()).toBe('text');
});

test('each PNG row filter is reversed', () => {
  const rows = [0, 10, 20, 1, 5, 5, 2, 1, 1, 3, 1, 1, 4, 1, 1];
  const dict = { Filter: 'FlateDecode', DecodeParms: { Predictor: 15, Columns: 2 } };

  expect([...decodeData(deflateSync(Buffer.from(rows)), dict)]).toEqual([
    10, 20, 5, 10, 6, 11, 4, 8, 5, 9,
  ]);
});

test('an image filter is refused', () => {
  expect(() => decodeData('', { Filter: 'DCTDecode' })).toThrow(
    expect.objectContaining({ code: 'Corrupt' }),
  );
});
