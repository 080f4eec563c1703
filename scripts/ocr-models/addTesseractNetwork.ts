import type { GraphBuilder } from './graphBuilder';
import type { Layer, LstmGates, Matrix } from './readTesseractLayer';

const KERNEL_SIDE = 3;
const POOL_SIDE = 3;

/** Tesseract's Convolve only stacks neighbouring pixels; the Tanh layer after it has the weights. */
function addConvolution(graph: GraphBuilder, image: string, { weights, biases }: Matrix): string {
  const pads = graph.addIntegers([0, 0, 1, 1, 0, 0, 1, 1]);
  const padded = graph.addNode('Pad', [image, pads], { mode: 'edge' });
  // Tesseract stacks them column by column.
  const kernels = graph.addNode(
    'Transpose',
    [graph.addFloats(weights.flat(), [weights.length, 1, KERNEL_SIDE, KERNEL_SIDE])],
    { perm: [0, 1, 3, 2] },
  );
  const features = graph.addNode('Conv', [padded, kernels, graph.addFloats(biases)]);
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

/**
 * Returns `[column count, 1, state size]`. A summarising LSTM takes `[rows, columns, depth]`, runs
 * down every column and keeps its last state. The others run along the line.
 */
function addLstm(
  graph: GraphBuilder,
  sequence: string,
  layer: { type: string; inputCount: number; gates: LstmGates },
  direction: 'forward' | 'reverse',
): string {
  const { inputCount, gates } = layer;
  const matrices = [gates.input, gates.output, gates.forget, gates.cell];
  const rows = matrices.flatMap((matrix) => matrix.weights);
  const biases = matrices.flatMap((matrix) => matrix.biases);
  const stateSize = gates.cell.biases.length;
  const inputWeights = rows.flatMap((row) => row.slice(0, inputCount));
  const recurrentWeights = rows.flatMap((row) => row.slice(inputCount));
  const inputs = [
    sequence,
    graph.addFloats(inputWeights, [1, rows.length, inputCount]),
    graph.addFloats(recurrentWeights, [1, rows.length, stateSize]),
    // ONNX has a second bias for the recurrent weights.
    graph.addFloats([...biases, ...biases.map(() => 0)], [1, 2 * rows.length]),
  ];
  const outputIndex = layer.type === 'SummLSTM' ? 1 : 0;
  const states = graph.addNode('LSTM', inputs, { direction, hidden_size: stateSize }, outputIndex);
  return graph.addNode('Reshape', [states, graph.addIntegers([-1, 1, stateSize])]);
}

function addSoftmax(graph: GraphBuilder, sequence: string, { weights, biases }: Matrix): string {
  const states = graph.addNode('Squeeze', [sequence, graph.addIntegers([1])]);
  const values = weights.flat();
  const matrix = graph.addFloats(values, [weights.length, values.length / weights.length]);
  const logits = graph.addNode('Gemm', [states, matrix, graph.addFloats(biases)], { transB: 1 });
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
