import { planCompression } from './planCompression';

test('planCompression does not compress a document of exactly the limit', () => {
  expect(planCompression(2_000_000, 2_000_000, null)).toEqual({ kind: 'alreadyUnder' });
});

test('planCompression rounds the offered size up, so that it can be met', () => {
  expect(planCompression(9_000_000, 2_000_000, 2_040_000)).toEqual({
    kind: 'offerSmallest',
    targetBytes: 2_100_000,
  });
});

test('planCompression uses a limit above the smallest size as it is', () => {
  expect(planCompression(9_000_000, 5_000_000, 2_040_000)).toEqual({
    kind: 'compress',
    targetBytes: 5_000_000,
  });
});

test('planCompression offers nothing when no byte can be saved', () => {
  expect(planCompression(3_000_000, 2_000_000, 3_000_000)).toEqual({ kind: 'incompressible' });
});
