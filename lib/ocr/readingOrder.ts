import { getDominantAngle } from './lineBox';
import type { RecognizedLine } from './recognizeLine';
import { computeMedian } from './statistics';

/** A line's extent on the upright, deskewed page, in pixels. */
interface LineExtent {
  line: RecognizedLine;
  left: number;
  right: number;
  middle: number;
  height: number;
}

/** Lines whose horizontal extents overlap, directly or through one another. */
interface Column {
  items: LineExtent[];
  left: number;
  right: number;
}

/** A box is wider than its print by about this share of its height on each side. */
const SIDE_MARGIN_RATIO = 0.25;
const MAX_ROW_OFFSET_RATIO = 0.4;
/** A larger distance between two rows, in line heights, ends a run of columns. */
const MAX_ROW_DISTANCE_RATIO = 3.5;
const MIN_COLUMN_LINE_COUNT = 3;
const MIN_PROSE_CHARACTER_COUNT = 18;
const MIN_PROSE_FILL_RATIO = 0.75;

function createLineExtent(line: RecognizedLine, pageAngleRadians: number): LineExtent {
  const { center, angleRadians, lengthPx, heightPx } = line.box;
  const cos = Math.cos(pageAngleRadians);
  const sin = Math.sin(pageAngleRadians);
  const x = center.x * cos + center.y * sin;
  const printLengthPx = lengthPx - 2 * SIDE_MARGIN_RATIO * heightPx;
  const halfWidth = Math.abs(printLengthPx * Math.cos(angleRadians - pageAngleRadians)) / 2;
  const middle = center.y * cos - center.x * sin;
  return { line, left: x - halfWidth, right: x + halfWidth, middle, height: heightPx };
}

/** Returns the rows from top to bottom, each from left to right. */
function splitIntoRows(items: LineExtent[]): LineExtent[][] {
  const rows: LineExtent[][] = [];
  for (const item of [...items].sort((first, second) => first.middle - second.middle)) {
    const row = rows[rows.length - 1];
    const top = row?.[0];
    const maxOffset = MAX_ROW_OFFSET_RATIO * Math.min(item.height, top?.height ?? 0);
    if (top && item.middle - top.middle < maxOffset) row.push(item);
    else rows.push([item]);
  }
  return rows.map((row) => row.sort((first, second) => first.left - second.left));
}

/** Returns `columns` with the items of `row` added, from left to right. */
function extendColumns(columns: Column[], row: LineExtent[]): Column[] {
  const parts = [...columns, ...row.map((item) => ({ ...item, items: [item] }))];
  const merged: Column[] = [];
  for (const { items, left, right } of parts.sort((first, second) => first.left - second.left)) {
    const last = merged[merged.length - 1];
    if (last && left < last.right) {
      last.items = last.items.concat(items);
      last.right = Math.max(last.right, right);
    } else {
      merged.push({ items, left, right });
    }
  }
  return merged;
}

function isFarBelow([item]: LineExtent[], [previousItem]: LineExtent[]): boolean {
  if (!item || !previousItem) return false;
  return item.middle - previousItem.middle > MAX_ROW_DISTANCE_RATIO * previousItem.height;
}

/** Splits the page into runs of consecutive rows through which the same gutters pass. */
function splitIntoSections(rows: LineExtent[][]): Column[][] {
  const sections: Column[][] = [];
  let section: Column[] = [];
  rows.forEach((row, index) => {
    const extended = extendColumns(section, row);
    const rowColumns = extendColumns([], row);
    // A section of one column is a heading or a line of text, and must not cover the row's gutters.
    const minColumnCount = section.length > 1 ? section.length : Math.max(2, rowColumns.length);
    const closesGutter = extended.length < minColumnCount;
    if (closesGutter || isFarBelow(row, rows[index - 1] ?? [])) {
      sections.push(section);
      section = rowColumns;
    } else {
      section = extended;
    }
  });
  return [...sections, section];
}

/** Running text has long lines that fill their column; the cells of a table do not. */
function isProse({ items, left, right }: Column): boolean {
  const characterCount = computeMedian(items.map((item) => item.line.characters.length));
  const lineWidth = computeMedian(items.map((item) => item.right - item.left));
  return (
    characterCount >= MIN_PROSE_CHARACTER_COUNT &&
    lineWidth >= MIN_PROSE_FILL_RATIO * (right - left)
  );
}

function sortSection(columns: Column[]): LineExtent[] {
  const fullColumns = columns.filter((column) => column.items.length >= MIN_COLUMN_LINE_COUNT);
  if (fullColumns.length >= 2 && fullColumns.every(isProse)) {
    return columns.flatMap((column) => splitIntoRows(column.items).flat());
  }
  return splitIntoRows(columns.flatMap((column) => column.items)).flat();
}

/** Columns of running text come one after another. Everything else is read row by row. */
export function sortInReadingOrder(lines: RecognizedLine[]): RecognizedLine[] {
  const pageAngleRadians = getDominantAngle(lines.map((line) => line.box));
  const rows = splitIntoRows(lines.map((line) => createLineExtent(line, pageAngleRadians)));
  return splitIntoSections(rows)
    .flatMap(sortSection)
    .map((item) => item.line);
}
