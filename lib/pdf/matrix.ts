/** `[a, b, c, d, e, f]`, as in the `cm` operator. */
export type Matrix = [number, number, number, number, number, number];

/** `[left, bottom, right, top]`, with y upwards. */
export type Box = [number, number, number, number];

export const IDENTITY_MATRIX: Matrix = [1, 0, 0, 1, 0, 0];

/** Returns the transform that applies `first`, then `second`. */
export function multiplyMatrices(first: Matrix, second: Matrix): Matrix {
  return [
    first[0] * second[0] + first[1] * second[2],
    first[0] * second[1] + first[1] * second[3],
    first[2] * second[0] + first[3] * second[2],
    first[2] * second[1] + first[3] * second[3],
    first[4] * second[0] + first[5] * second[2] + second[4],
    first[4] * second[1] + first[5] * second[3] + second[5],
  ];
}

export function invertMatrix([a, b, c, d, e, f]: Matrix): Matrix {
  const determinant = a * d - b * c;
  const adjugate = [d, -b, -c, a, c * f - d * e, b * e - a * f];
  return adjugate.map((value) => value / determinant) as Matrix;
}

export function transformPoint([a, b, c, d, e, f]: Matrix, x: number, y: number): [number, number] {
  return [a * x + c * y + e, b * x + d * y + f];
}

/** Returns the bounds of the transformed box. */
export function transformBox(matrix: Matrix, [left, bottom, right, top]: Box): Box {
  const corners = [
    transformPoint(matrix, left, bottom),
    transformPoint(matrix, left, top),
    transformPoint(matrix, right, bottom),
    transformPoint(matrix, right, top),
  ];
  const xValues = corners.map(([x]) => x);
  const yValues = corners.map(([, y]) => y);
  return [Math.min(...xValues), Math.min(...yValues), Math.max(...xValues), Math.max(...yValues)];
}

/** Returns null when the boxes share no area. */
export function intersectBoxes(first: Box, second: Box): Box | null {
  const left = Math.max(first[0], second[0]);
  const bottom = Math.max(first[1], second[1]);
  const right = Math.min(first[2], second[2]);
  const top = Math.min(first[3], second[3]);
  return left < right && bottom < top ? [left, bottom, right, top] : null;
}

/** Formats operands for a content stream, where exponents are not allowed. */
export function formatNumbers(numbers: number[]): string {
  return numbers.map((value) => Math.round(value * 1e5) / 1e5).join(' ');
}
