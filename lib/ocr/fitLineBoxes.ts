import type { Run } from './groupRuns';
import { getDominantAngle, isPerpendicular, type LineBox } from './lineBox';
import { computeSum } from './statistics';

const MIN_AREA_PX = 12;
const MIN_MEAN_PROBABILITY = 0.5;
/** A component's own axis is reliable when one principal variance is this many times the other. */
const MIN_VARIANCE_RATIO = 9;
/** Allows for ascenders and descenders, which add little to the variance across a line. */
const HEIGHT_TOLERANCE = 1.15;

interface Component {
  runs: Run[];
  /** Null for a short word, which has no clear axis. */
  axisRadians: number | null;
  minorVariance: number;
}

function getAreaPx(runs: Run[]): number {
  return computeSum(runs.map((run) => run.end - run.start));
}

function isText(runs: Run[]): boolean {
  const areaPx = getAreaPx(runs);
  const probabilitySum = computeSum(runs.map((run) => run.probabilitySum));
  return areaPx >= MIN_AREA_PX && probabilitySum / areaPx >= MIN_MEAN_PROBABILITY;
}

/** Finds the principal axes from the second moments of the pixels. */
function analyzeComponent(runs: Run[]): Component {
  const areaPx = getAreaPx(runs);
  let [meanX, meanY, meanXX, meanYY, meanXY] = [0, 0, 0, 0, 0];
  for (const { row, start, end } of runs) {
    const weight = (end - start) / areaPx;
    const x = (start + end) / 2;
    meanX += weight * x;
    meanY += weight * row;
    meanXX += weight * (x * x + ((end - start) ** 2 - 1) / 12);
    meanYY += weight * row * row;
    meanXY += weight * x * row;
  }
  const varianceX = meanXX - meanX * meanX;
  const varianceY = meanYY - meanY * meanY;
  const covariance = meanXY - meanX * meanY;
  const spread = Math.hypot((varianceX - varianceY) / 2, covariance);
  const majorVariance = (varianceX + varianceY) / 2 + spread;
  const minorVariance = Math.max(0, (varianceX + varianceY) / 2 - spread);
  if (majorVariance <= MIN_VARIANCE_RATIO * minorVariance) {
    return { runs, axisRadians: null, minorVariance: varianceY };
  }
  const axisRadians = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
  return { runs, axisRadians, minorVariance };
}

function fitBox({ runs, minorVariance }: Component, angleRadians: number): LineBox {
  const cos = Math.cos(angleRadians);
  const sin = Math.sin(angleRadians);
  let [minAlong, maxAlong, minDown, maxDown] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { row, start, end } of runs) {
    const y = row + 0.5;
    const firstX = start + 0.5;
    const lastX = end - 0.5;
    minAlong = Math.min(minAlong, firstX * cos + y * sin, lastX * cos + y * sin);
    maxAlong = Math.max(maxAlong, firstX * cos + y * sin, lastX * cos + y * sin);
    minDown = Math.min(minDown, y * cos - firstX * sin, y * cos - lastX * sin);
    maxDown = Math.max(maxDown, y * cos - firstX * sin, y * cos - lastX * sin);
  }
  const along = (minAlong + maxAlong) / 2;
  const down = (minDown + maxDown) / 2;
  const lengthPx = maxAlong - minAlong + 1;
  // A uniform band of height h has the variance (h * h - 1) / 12.
  const bandHeightPx = Math.sqrt(12 * minorVariance + 1);
  const heightPx = Math.min(maxDown - minDown + 1, HEIGHT_TOLERANCE * bandHeightPx);
  // The detector is trained to mark a shrunken core of each line.
  const marginPx = (lengthPx * heightPx) / (lengthPx + heightPx);
  return {
    center: { x: along * cos - down * sin, y: along * sin + down * cos },
    angleRadians,
    lengthPx: lengthPx + 2 * marginPx,
    heightPx: heightPx + 2 * marginPx,
  };
}

/** Fits a box to each connected component that is text. Short words take the skew of the lines. */
export function fitLineBoxes(runGroups: Run[][]): LineBox[] {
  const components = runGroups.filter(isText).map(analyzeComponent);
  const lineBoxes = components.flatMap((component) =>
    component.axisRadians === null ? [] : [fitBox(component, component.axisRadians)],
  );
  const skewRadians = getDominantAngle(lineBoxes.filter((box) => !isPerpendicular(box, 0)));
  const wordBoxes = components
    .filter((component) => component.axisRadians === null)
    .map((component) => fitBox(component, skewRadians));
  return [...lineBoxes, ...wordBoxes];
}
