import { roundUpToLimit } from './sizeLimit';

/** What can be offered for a limit. `targetBytes` is the limit to pass to `compressDocument`. */
export type CompressionPlan =
  | { kind: 'compress' | 'offerSmallest'; targetBytes: number }
  | { kind: 'alreadyUnder' | 'incompressible' };

/** `smallestSizeBytes` is null until a `SizeLimitError` has reported it. */
export function planCompression(
  sizeBytes: number,
  limitBytes: number,
  smallestSizeBytes: number | null,
): CompressionPlan {
  if (sizeBytes <= limitBytes) return { kind: 'alreadyUnder' };
  if (smallestSizeBytes === null || smallestSizeBytes <= limitBytes) {
    return { kind: 'compress', targetBytes: limitBytes };
  }
  const targetBytes = roundUpToLimit(smallestSizeBytes);
  return targetBytes < sizeBytes
    ? { kind: 'offerSmallest', targetBytes }
    : { kind: 'incompressible' };
}
