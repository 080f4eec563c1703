import type { PDFDict } from 'pdf-lib';

import { AppError } from '@/lib/model/errors';
import { getNumber } from '@/lib/pdf/objects';

const TIFF_PREDICTOR = 2;
const ROWS_PER_STEP = 1024;

type Predict = (left: number, above: number, aboveLeft: number) => number;

const predictNothing: Predict = () => 0;
const predictFromLeft: Predict = (left) => left;

/** Indexed by the PNG filter type that starts each row. */
const PNG_PREDICTORS: Predict[] = [
  predictNothing,
  predictFromLeft,
  (_left, above) => above,
  (left, above) => (left + above) >> 1,
  predictPaeth,
];

/** Reverses the `Predictor` of a filter's `parameters`, pausing between groups of rows. */
export function* reversePredictor(
  bytes: Uint8Array,
  parameters: PDFDict,
): Generator<void, Uint8Array> {
  const predictor = getNumber(parameters, 'Predictor') ?? 1;
  if (predictor < TIFF_PREDICTOR) return bytes;
  const bitsPerPixel =
    (getNumber(parameters, 'Colors') ?? 1) * (getNumber(parameters, 'BitsPerComponent') ?? 8);
  const pixelSize = Math.ceil(bitsPerPixel / 8);
  const rowSize = Math.ceil((bitsPerPixel * (getNumber(parameters, 'Columns') ?? 1)) / 8);
  if (pixelSize < 1 || rowSize < 1) {
    throw new AppError('Corrupt', `Predictor rows have ${rowSize} bytes, expected at least 1`);
  }

  const output = new Uint8Array(bytes.length);
  let outputOffset = 0;
  for (let offset = 0, rowIndex = 1; offset < bytes.length; rowIndex++) {
    const predict =
      predictor === TIFF_PREDICTOR
        ? predictFromLeft
        : (PNG_PREDICTORS[bytes[offset++] ?? 0] ?? predictNothing);
    for (let column = 0; column < rowSize && offset < bytes.length; column++) {
      const hasLeft = column >= pixelSize;
      const left = hasLeft ? (output[outputOffset - pixelSize] ?? 0) : 0;
      const above = output[outputOffset - rowSize] ?? 0;
      const aboveLeft = hasLeft ? (output[outputOffset - rowSize - pixelSize] ?? 0) : 0;
      output[outputOffset++] = (bytes[offset++] ?? 0) + predict(left, above, aboveLeft);
    }
    if (rowIndex % ROWS_PER_STEP === 0) yield;
  }
  return output.subarray(0, outputOffset);
}

function predictPaeth(left: number, above: number, aboveLeft: number): number {
  const leftDistance = Math.abs(above - aboveLeft);
  const aboveDistance = Math.abs(left - aboveLeft);
  const aboveLeftDistance = Math.abs(left + above - 2 * aboveLeft);
  if (leftDistance <= aboveDistance && leftDistance <= aboveLeftDistance) return left;
  return aboveDistance <= aboveLeftDistance ? above : aboveLeft;
}
