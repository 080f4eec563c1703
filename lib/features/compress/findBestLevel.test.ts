import fc from 'fast-check';

import { COMPRESSION_LEVELS } from './compressionLevels';
import { findBestLevel } from './findBestLevel';

const getSize = (level) => level.dpi * level.jpgQuality;

test('the result is the best level that fits, however biased the estimates are', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(40_000),
      fc.constantFrom(0.25, 0.5, 1, 2, 4),
      async (budgetBytes, bias) => {
        const sizes = {
          estimateSize: async (level) => getSize(level) * bias,
          measureSize: async (level) => getSize(level),
        };

        const { level } = await findBestLevel(sizes, budgetBytes);

        const fittingLevel = COMPRESSION_LEVELS.find(
          (candidate) => getSize(candidate) <= budgetBytes,
        );
        expect(level).toBe(fittingLevel ?? COMPRESSION_LEVELS.at(-1));
      },
    ),
    { seed: 1 },
  ));

test('accurate estimates need one full pass', async () => {
  let passCount = 0;
  async function measureSize(level) {
    passCount += 1;
    return getSize(level);
  }

  await findBestLevel({ estimateSize: async (level) => getSize(level), measureSize }, 10_000);

  expect(passCount).toBe(1);
});
