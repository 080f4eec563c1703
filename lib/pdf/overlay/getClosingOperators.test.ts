import fc from 'fast-check';

import { IDLE_CONTROL } from '@/tests/support/rawPdf';

import { getClosingOperators } from './getClosingOperators';

const NEUTRAL_OPERATIONS = [
  '1 0 0 1 .5 -2 cm',
  '/q /Q Do',
  '[(q)-3(a\\) Q (q))<0B0E>]TJ',
  '/Tag<</Text(Q)>>DP',
  '% q (\n',
  'BI /W 3 /H 1 /BPC 8 ID Q ( EI',
  'B*',
];

test('only real q operators are closed, whatever lies between them', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom('q', 'q Q', ...NEUTRAL_OPERATIONS)),
      async (operations) => {
        const saveCount = operations.filter((operation) => operation === 'q').length;

        expect(await getClosingOperators(operations.join('\n'), IDLE_CONTROL)).toBe(
          'Q\n'.repeat(saveCount),
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  ));
