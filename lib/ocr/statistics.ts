export function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for an empty array. */
export function computeMean(values: number[]): number {
  return values.length === 0 ? 0 : computeSum(values) / values.length;
}

/** Returns the upper of the two middle values for an even count, and 0 for an empty array. */
export function computeMedian(values: number[]): number {
  return Float64Array.from(values).sort()[Math.floor(values.length / 2)] ?? 0;
}
