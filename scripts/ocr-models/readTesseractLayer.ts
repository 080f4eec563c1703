import type { BinaryReader } from './binaryReader';

/** One output of a matrix. An LSTM's weights are for its inputs, then for its recurrent state. */
interface MatrixRow {
  /** From -127 to 127, in units of `scale`. */
  weights: number[];
  scale: number;
  bias: number;
}

export type Matrix = MatrixRow[];

export interface LstmGates {
  cell: Matrix;
  input: Matrix;
  forget: Matrix;
  output: Matrix;
}

export type Layer =
  | { type: 'Series' | 'XYTranspose' | 'RTLReversed'; children: Layer[] }
  | { type: 'Input'; heightPx: number }
  | { type: 'Convolve' | 'Maxpool'; x: number; y: number }
  | { type: 'Tanh' | 'Softmax'; matrix: Matrix }
  | { type: 'LSTM' | 'SummLSTM'; inputCount: number; gates: LstmGates };

const INT32_SIZE = 4;
const HAS_LEARNING_RATES_FLAG = 64;

/** Weights are stored as int8 with one scale per row. The last column is the bias. */
function readMatrix(reader: BinaryReader): Matrix {
  reader.skipBytes(1); // Mode.
  const rowCount = reader.readInt32();
  const columnCount = reader.readInt32();
  reader.skipBytes(1); // Fill value.
  const values = new Int8Array(reader.readBytes(rowCount * columnCount));
  return reader
    .readList(() => reader.readFloat64())
    .map((scale, rowIndex) => {
      const row = values.subarray(rowIndex * columnCount, (rowIndex + 1) * columnCount);
      return { weights: Array.from(row.subarray(0, -1)), scale, bias: (row.at(-1) ?? 0) * scale };
    });
}

export function readTesseractLayer(reader: BinaryReader): Layer {
  reader.skipBytes(1); // Legacy type code.
  const type = reader.readString();
  reader.skipBytes(2); // Training state.
  const flags = reader.readInt32();
  const inputCount = reader.readInt32();
  reader.skipBytes(2 * INT32_SIZE); // Output count and weight count.
  reader.readString(); // Name.

  switch (type) {
    case 'Series':
    case 'XYTranspose':
    case 'RTLReversed': {
      const children = reader.readList(() => readTesseractLayer(reader));
      if (flags & HAS_LEARNING_RATES_FLAG) reader.skipBytes(reader.readInt32() * INT32_SIZE);
      return { type, children };
    }
    case 'Input': {
      reader.skipBytes(INT32_SIZE); // Batch size.
      const heightPx = reader.readInt32();
      reader.skipBytes(3 * INT32_SIZE); // Width, depth and loss type.
      return { type, heightPx };
    }
    case 'Convolve':
    case 'Maxpool':
      return { type, x: reader.readInt32(), y: reader.readInt32() };
    case 'Tanh':
    case 'Softmax':
      return { type, matrix: readMatrix(reader) };
    case 'LSTM':
    case 'SummLSTM': {
      reader.skipBytes(INT32_SIZE); // Input count plus state size.
      const gates = {
        cell: readMatrix(reader),
        input: readMatrix(reader),
        forget: readMatrix(reader),
        output: readMatrix(reader),
      };
      return { type, inputCount, gates };
    }
    default:
      throw new Error(`Layer type ${type} is not supported`);
  }
}
