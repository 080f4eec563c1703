import { AppError } from '@/lib/model/errors';

/** What the editor accepts. A file beyond any of these can still be viewed and exported. */
export const LIMITS = {
  /** Indirect objects in a file. */
  objectCount: 2_000_000,
  /** Incremental updates of a file. */
  revisionCount: 2000,
  /** Levels of arrays and dictionaries, of the page tree, or of form XObjects. */
  nestingDepth: 100,
  /** One object, without its stream data. */
  objectSizeBytes: 8 * 1024 * 1024,
  /** Names, numbers, strings and references in one object. */
  valueCount: 500_000,
  /** One decoded stream, or the content of one page with its forms. Images are never decoded. */
  decodedSizeBytes: 32 * 1024 * 1024,
  /** All decoded object streams of a file. */
  objectStreamsSizeBytes: 128 * 1024 * 1024,
  /** Form XObjects painted by one page. */
  formCount: 100_000,
};

export function assertWithinLimit(name: keyof typeof LIMITS, value: number): void {
  if (value > LIMITS[name]) {
    throw new AppError('TooComplex', `${name} ${value} exceeds the limit of ${LIMITS[name]}`);
  }
}
