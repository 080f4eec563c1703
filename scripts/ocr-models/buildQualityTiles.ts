import { TILE_SIDE_PX } from '@/lib/ocr/pageRaster';

import { addGreyPlane } from './addGreyPlane';
import { FLOAT, GraphBuilder } from './graphBuilder';

const ROW_AXIS = 2;
const COLUMN_AXIS = 3;

/**
 * Output `tiles`, `[6, tile count]`: the maximum, the minimum, the largest absolute horizontal and
 * vertical step, and the mean squared horizontal and vertical step.
 */
export function buildQualityTiles(): Uint8Array {
  const graph = new GraphBuilder();
  const grey = addGreyPlane(graph, graph.addRgbaInput());
  const addPool = (opType: string, input: string, kernel: number[]): string =>
    graph.addNode(opType, [input], { kernel_shape: kernel, strides: [TILE_SIDE_PX, TILE_SIDE_PX] });
  const addSteps = (axis: number): string =>
    graph.addNode('Sub', [graph.addSlice(grey, axis, 1), graph.addSlice(grey, axis, 0, -1)]);

  const tileKernel = [TILE_SIDE_PX, TILE_SIDE_PX];
  // A tile has one step fewer than pixels in the direction of the step.
  const directions = [
    { steps: addSteps(COLUMN_AXIS), kernel: [TILE_SIDE_PX, TILE_SIDE_PX - 1] },
    { steps: addSteps(ROW_AXIS), kernel: [TILE_SIDE_PX - 1, TILE_SIDE_PX] },
  ];
  const statistics = [
    addPool('MaxPool', grey, tileKernel),
    graph.addNode('Neg', [addPool('MaxPool', graph.addNode('Neg', [grey]), tileKernel)]),
    ...directions.map(({ steps, kernel }) =>
      addPool('MaxPool', graph.addNode('Abs', [steps]), kernel),
    ),
    ...directions.map(({ steps, kernel }) =>
      addPool('AveragePool', graph.addNode('Mul', [steps, steps]), kernel),
    ),
  ];
  const tiles = graph.addNode('Reshape', [
    graph.addNode('Concat', statistics, { axis: 1 }),
    graph.addIntegers([statistics.length, -1]),
  ]);
  graph.addOutput('tiles', tiles, FLOAT);
  return graph.encodeModel('quality-tiles');
}
