import type { GraphBuilder } from './graphBuilder';
import type { Layer, LstmGates, Matrix } from './readTesseractLayer';

const KERNEL_SIDE = 3;
const POOL_SIDE = 3;
/** Weights are unsigned, because ONNX Runtime's signed product saturates on x86 without VNNI. */
const WEIGHT_ZERO_POINT = 128;

function getFloatWeights(matrix: Matrix): number[] {
  return matrix.flatMap(({ weights, scale }) => weights.map((weight) => weight * scale));
}

function getBiases(matrix: Matrix): number[] {
  return matrix.map((row) => row.bias);
}

/** Tesseract's Convolve only stacks neighbouring pixels; the Tanh layer after it has the weights. */
function addConvolution(graph: GraphBuilder, image: string, matrix: Matrix): string {
  const pads = graph.addIntegers([0, 0, 1, 1, 0, 0, 1, 1]);
  const padded = graph.addNode('Pad', [image, pads], { mode: 'edge' });
  // Tesseract stacks them column by column.
  const kernels = graph.addNode(
    'Transpose',
    [graph.addFloats(getFloatWeights(matrix), [matrix.length, 1, KERNEL_SIDE, KERNEL_SIDE])],
    { perm: [0, 1, 3, 2] },
  );
  const features = graph.addNode('Conv', [padded, kernels, graph.addFloats(getBiases(matrix))]);
  // Tanh is monotonic, so pooling first gives the same result for a ninth of the work.
  const poolShape = [POOL_SIDE, POOL_SIDE];
  const pooled = graph.addNode('MaxPool', [features], {
    kernel_shape: poolShape,
    strides: poolShape,
  });
  const planes = graph.addNode('Squeeze', [
    graph.addNode('Tanh', [pooled]),
    graph.addIntegers([0]),
  ]);
  return graph.addNode('Transpose', [planes], { perm: [1, 2, 0] });
}

/** Returns `[1, column count, row count]`: the columns from `start`, transposed. */
function addQuantizedWeights(
  graph: GraphBuilder,
  matrix: Matrix,
  start: number,
  count: number,
): string {
  const columns = Array.from({ length: count }, (_, index) =>
    matrix.map((row) => (row.weights[start + index] ?? 0) + WEIGHT_ZERO_POINT),
  );
  return graph.addBytes(columns.flat(), [1, count, matrix.length]);
}

/**
 * Returns `[column count, 1, state size]`. A summarising LSTM takes `[rows, columns, depth]`, runs
 * down every column and keeps its last state. The others run along the line. As in Tesseract, the
 * products are in 8-bit integers.
 */
function addLstm(
  graph: GraphBuilder,
  sequence: string,
  layer: { type: string; inputCount: number; gates: LstmGates },
  direction: 'forward' | 'reverse',
): string {
  const { inputCount, gates } = layer;
  const matrix = [...gates.input, ...gates.output, ...gates.forget, ...gates.cell];
  const stateSize = gates.cell.length;
  const rowDims = [1, matrix.length];
  const scales = graph.addFloats(
    matrix.map((row) => row.scale),
    rowDims,
  );
  const zeroPoints = graph.addBytes(
    matrix.map(() => WEIGHT_ZERO_POINT),
    rowDims,
  );
  const inputs = [
    sequence,
    addQuantizedWeights(graph, matrix, 0, inputCount),
    addQuantizedWeights(graph, matrix, inputCount, stateSize),
    // ONNX has a second bias for the recurrent weights.
    graph.addFloats([...getBiases(matrix), ...matrix.map(() => 0)], [1, 2 * matrix.length]),
    // No sequence lengths, initial states or peepholes.
    ...['', '', '', ''],
    // For the input weights, then for the recurrent ones.
    ...[scales, zeroPoints, scales, zeroPoints],
  ];
  const attributes = { direction, hidden_size: stateSize };
  const outputIndex = layer.type === 'SummLSTM' ? 1 : 0;
  const states = graph.addNode('DynamicQuantizeLSTM', inputs, attributes, outputIndex);
  return graph.addNode('Reshape', [states, graph.addIntegers([-1, 1, stateSize])]);
}

function addSoftmax(graph: GraphBuilder, sequence: string, matrix: Matrix): string {
  const states = graph.addNode('Squeeze', [sequence, graph.addIntegers([1])]);
  const values = getFloatWeights(matrix);
  const weights = graph.addFloats(values, [matrix.length, values.length / matrix.length]);
  const biases = graph.addFloats(getBiases(matrix));
  const logits = graph.addNode('Gemm', [states, weights, biases], { transB: 1 });
  return graph.addNode('Softmax', [logits]);
}

/** Converts the layers of a tessdata_fast network. The last one gives `[steps, labels]`. */
export function addTesseractNetwork(
  graph: GraphBuilder,
  input: string,
  layer: Layer,
  direction: 'forward' | 'reverse' = 'forward',
): string {
  switch (layer.type) {
    case 'Series':
    case 'XYTranspose':
    case 'RTLReversed': {
      const childDirection = layer.type === 'RTLReversed' ? 'reverse' : direction;
      return layer.children.reduce(
        (value, child) => addTesseractNetwork(graph, value, child, childDirection),
        input,
      );
    }
    case 'Input':
    case 'Convolve':
    case 'Maxpool':
      return input;
    case 'Tanh':
      return addConvolution(graph, input, layer.matrix);
    case 'LSTM':
    case 'SummLSTM':
      return addLstm(graph, input, layer, direction);
    case 'Softmax':
      return addSoftmax(graph, input, layer.matrix);
  }
}
