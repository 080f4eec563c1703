import { groupRuns } from './groupRuns';

function countRunsPerComponent(rows: string[]) {
  const runs = rows.flatMap((pixels, row) =>
    [...pixels.matchAll(/#+/g)].map((match) => ({
      row,
      start: match.index,
      end: match.index + match[0].length,
      probabilitySum: 0,
    })),
  );
  return groupRuns(runs).map((component) => component.length);
}

test('branches that meet in a later row form one component', () => {
  expect(countRunsPerComponent(['#.#.#', '#.###', '###..'])).toEqual([6]);
});

test('a run joins every run below it', () => {
  expect(countRunsPerComponent(['#####', '#.#.#'])).toEqual([4]);
});

test('an empty row separates components', () => {
  expect(countRunsPerComponent(['###', '...', '###'])).toEqual([1, 1]);
});

test('runs that touch only at a corner stay apart', () => {
  expect(countRunsPerComponent(['##..##', '..##..'])).toEqual([1, 1, 1]);
});
