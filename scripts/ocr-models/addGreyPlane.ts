import { FLOAT, type GraphBuilder } from './graphBuilder';

/** Converts `rgba` to `[1, 1, height, width]` floats: the mean of red, green and blue. */
export function addGreyPlane(graph: GraphBuilder, rgba: string): string {
  const planes = graph.addNode('Transpose', [rgba], { perm: [0, 3, 1, 2] });
  const colorPlanes = graph.addNode('Cast', [graph.addSlice(planes, 1, 0, 3)], { to: FLOAT });
  return graph.addNode('ReduceMean', [colorPlanes], { axes: [1] });
}
