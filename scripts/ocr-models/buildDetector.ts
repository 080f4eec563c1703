import { fuseOperators } from './fuseOperators';
import { FLOAT, GraphBuilder, INT32 } from './graphBuilder';
import { ImportedNetwork } from './importedNetwork';

const SOURCE_INPUT_NAME = 'x';
const SOURCE_OUTPUT_NAME = 'sigmoid_0.tmp_0';
const MIN_TEXT_PROBABILITY = 0.3;

/** PaddleOCR takes blue, green and red planes with values from -1 to 1. */
function addBgrPlanes(graph: GraphBuilder, rgba: string): string {
  const planes = graph.addNode('Transpose', [rgba], { perm: [0, 3, 1, 2] });
  const bgr = graph.addNode('Gather', [planes, graph.addIntegers([2, 1, 0])], { axis: 1 });
  const midLevel = graph.addScalar(127.5);
  const centered = graph.addNode('Sub', [graph.addNode('Cast', [bgr], { to: FLOAT }), midLevel]);
  return graph.addNode('Div', [centered, midLevel]);
}

/** Run-length encodes the thresholded probability map, so that JavaScript visits no pixel. */
function addRunOutputs(graph: GraphBuilder, probabilityMap: string): void {
  const probabilities = graph.addNode('Squeeze', [probabilityMap, graph.addIntegers([0, 1])]);
  const padLeft = (input: string): string =>
    graph.addNode('Pad', [input, graph.addIntegers([0, 1, 0, 0])]);
  const isText = graph.addNode('Greater', [probabilities, graph.addScalar(MIN_TEXT_PROBABILITY)]);
  const mask = graph.addNode('Cast', [isText], { to: FLOAT });
  const rightPaddedMask = graph.addNode('Pad', [mask, graph.addIntegers([0, 0, 0, 1])]);
  const changes = graph.addNode('Sub', [rightPaddedMask, padLeft(mask)]);
  const edges = graph.addNode('Transpose', [graph.addNode('NonZero', [changes])]);
  graph.addOutput('run_edges', edges, INT32);

  const prefixSums = padLeft(graph.addNode('CumSum', [probabilities, graph.addIntegers([1], [])]));
  graph.addOutput('run_prefix_sums', graph.addNode('GatherND', [prefixSums, edges]), FLOAT);
}

/**
 * Outputs `run_edges`, `[n, 2]`: (row, column) pairs, alternately the start and the exclusive end
 * of a run of text pixels; and `run_prefix_sums`: the row's cumulative probability at each edge.
 */
export function buildDetector(sourceModel: Uint8Array): Uint8Array {
  const network = new ImportedNetwork(sourceModel);
  fuseOperators(network);

  const graph = new GraphBuilder();
  graph.addAlias(SOURCE_INPUT_NAME, addBgrPlanes(graph, graph.addRgbaInput()));
  graph.addImportedNodes(network.exportNodes(), network.exportInitializers());
  addRunOutputs(graph, SOURCE_OUTPUT_NAME);
  return graph.encodeModel('text-detector');
}
