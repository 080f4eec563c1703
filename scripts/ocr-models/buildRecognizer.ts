import { addGreyPlane } from './addGreyPlane';
import { addTesseractNetwork } from './addTesseractNetwork';
import { FLOAT, GraphBuilder, INT32, UINT8 } from './graphBuilder';
import type { Layer } from './readTesseractLayer';

export const LINE_HEIGHT_PX = 48;

const BACKGROUND_RADIUS_PX = 24;
const MIN_RANGE = 0.05;
/** Levels up to `BLACK_LEVEL` become -1, and those from `WHITE_LEVEL` become 1. */
const BLACK_LEVEL = 0.08;
const WHITE_LEVEL = 0.85;
const MAX_FOREGROUND_SHARE = 0.5;
/** The rows that the line's own print occupies. Neighbouring lines reach into the others. */
const [FIRST_PRINT_ROW, END_PRINT_ROW] = [9, 35];

/** The paper's level per column: the brightest pixel nearby, smoothed along the line. */
function addBackground(graph: GraphBuilder, grey: string): string {
  const kernel = [1, 2 * BACKGROUND_RADIUS_PX + 1];
  const columnMaxima = graph.addNode('ReduceMax', [grey], { axes: [2] });
  const localMaxima = graph.addNode('MaxPool', [columnMaxima], {
    kernel_shape: kernel,
    pads: [0, BACKGROUND_RADIUS_PX, 0, BACKGROUND_RADIUS_PX],
  });
  const pads = graph.addIntegers([0, 0, 0, BACKGROUND_RADIUS_PX, 0, 0, 0, BACKGROUND_RADIUS_PX]);
  const padded = graph.addNode('Pad', [localMaxima, pads], { mode: 'edge' });
  const smoothed = graph.addNode('AveragePool', [padded], { kernel_shape: kernel });
  return graph.addNode('Max', [smoothed, graph.addScalar(1)]);
}

/** Removes shadows and stretches the contrast, to -1 for print and 1 for paper. */
function addNormalization(graph: GraphBuilder, grey: string): string {
  const levels = graph.addNode('Div', [grey, addBackground(graph, grey)]);
  const minimum = graph.addNode('ReduceMin', [levels]);
  const range = graph.addNode('Max', [
    graph.addNode('Sub', [graph.addScalar(1), minimum]),
    graph.addScalar(MIN_RANGE),
  ]);
  const stretched = graph.addNode('Div', [graph.addNode('Sub', [levels, minimum]), range]);
  const centered = graph.addNode('Sub', [
    stretched,
    graph.addScalar((BLACK_LEVEL + WHITE_LEVEL) / 2),
  ]);
  const scaled = graph.addNode('Mul', [centered, graph.addScalar(2 / (WHITE_LEVEL - BLACK_LEVEL))]);
  return graph.addNode('Clip', [scaled, graph.addScalar(-1), graph.addScalar(1)]);
}

function addForegroundMask(graph: GraphBuilder, image: string): string {
  return graph.addNode('Cast', [graph.addNode('Less', [image, graph.addScalar(0)])], { to: FLOAT });
}

/** The network reads only dark print, so a line that is mostly dark is inverted first. */
function addDarkOnLightImage(graph: GraphBuilder, grey: string): string {
  const image = addNormalization(graph, grey);
  const invertedImage = addNormalization(graph, graph.addNode('Sub', [graph.addScalar(255), grey]));
  const foregroundShare = graph.addNode('ReduceMean', [addForegroundMask(graph, image)]);
  const isLightOnDark = graph.addNode('Greater', [
    foregroundShare,
    graph.addScalar(MAX_FOREGROUND_SHARE),
  ]);
  return graph.addNode('Where', [isLightOnDark, invertedImage, image]);
}

/** Outputs `labels` and `scores`, one per 3 columns, and `foreground_pixel_counts` per column. */
export function buildRecognizer(network: Layer): Uint8Array {
  const graph = new GraphBuilder();
  const grey = addGreyPlane(graph, graph.addRgbaInput(LINE_HEIGHT_PX));
  const image = addDarkOnLightImage(graph, grey);

  const probabilities = addTesseractNetwork(graph, image, network);
  const labels = graph.addNode('ArgMax', [probabilities], { axis: 1, keepdims: 0 });
  const scores = graph.addNode('ReduceMax', [probabilities], { axes: [1], keepdims: 0 });
  graph.addOutput('labels', labels, INT32);
  graph.addOutput('scores', scores, FLOAT);

  const printRows = graph.addSlice(image, 2, FIRST_PRINT_ROW, END_PRINT_ROW);
  const pixelCounts = graph.addNode(
    'ReduceSum',
    [addForegroundMask(graph, printRows), graph.addIntegers([0, 1, 2])],
    { keepdims: 0 },
  );
  graph.addOutput('foreground_pixel_counts', pixelCounts, UINT8);
  return graph.encodeModel('text-recognizer');
}
