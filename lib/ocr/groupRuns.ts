/** Consecutive pixels of one row that the detector takes for text. `end` is exclusive. */
export interface Run {
  row: number;
  start: number;
  end: number;
  probabilitySum: number;
}

/** `edges` holds (row, column) pairs, alternately a run's start and its end, in row-major order. */
export function readRuns(edges: ArrayLike<number>, prefixSums: ArrayLike<number>): Run[] {
  const runs: Run[] = [];
  for (let index = 0; index < prefixSums.length; index += 2) {
    runs.push({
      row: edges[2 * index] ?? 0,
      start: edges[2 * index + 1] ?? 0,
      end: edges[2 * index + 3] ?? 0,
      probabilitySum: (prefixSums[index + 1] ?? 0) - (prefixSums[index] ?? 0),
    });
  }
  return runs;
}

/** An element of a disjoint-set forest. A root has no parent. */
interface RunNode {
  run: Run;
  parent: RunNode | null;
}

function findRoot(node: RunNode): RunNode {
  let root = node;
  while (root.parent) root = root.parent;
  if (root !== node) node.parent = root;
  return root;
}

/** Joins overlapping runs of adjacent rows into connected components. `runs` is row-major. */
export function groupRuns(runs: Run[]): Run[][] {
  const nodes = runs.map((run): RunNode => ({ run, parent: null }));
  let firstCandidateIndex = 0;
  for (const node of nodes) {
    const { row, start, end } = node.run;
    for (let index = firstCandidateIndex; ; index++) {
      const above = nodes[index];
      if (!above || above.run.row === row) break;
      if (above.run.row < row - 1 || above.run.end <= start) {
        firstCandidateIndex = index + 1;
        continue;
      }
      if (above.run.start >= end) break;
      const [root, aboveRoot] = [findRoot(node), findRoot(above)];
      if (root !== aboveRoot) root.parent = aboveRoot;
    }
  }
  const runsByRoot = new Map<RunNode, Run[]>();
  for (const node of nodes) {
    const root = findRoot(node);
    const component = runsByRoot.get(root);
    if (component) component.push(node.run);
    else runsByRoot.set(root, [node.run]);
  }
  return [...runsByRoot.values()];
}
