import { createRecognizedLine } from '@/tests/support/recognizedLines';

import { transformBox } from './lineBox';
import { sortInReadingOrder } from './readingOrder';
import type { RecognizedLine } from './recognizeLine';

function createColumn(texts: string[], leftPx: number, topPx = 100) {
  return texts.map((text, index) =>
    createRecognizedLine(text, { leftPx, middlePx: topPx + 35 * index }),
  );
}

function createProse(name: string, lineCount = 4) {
  return Array.from({ length: lineCount }, (_, index) => `${name} column, running text ${index}`);
}

function getOrder(lines: RecognizedLine[]) {
  return sortInReadingOrder([...lines].reverse()).map((line) => line.words[0].text);
}

function rotateLines(lines: RecognizedLine[], degrees: number) {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return lines.map((line) => ({
    ...line,
    box: transformBox(line.box, ({ x, y }) => ({ x: x * cos - y * sin, y: x * sin + y * cos })),
  }));
}

const [LEFT, MIDDLE, RIGHT] = ['left', 'next', 'last'].map((name) => createProse(name));
const FULL_WIDTH_TEXT = 'A line that runs across the gutter between both columns';

test('columns of running text are read one after another', () => {
  const lines = [
    ...createColumn(LEFT, 0),
    ...createColumn(MIDDLE, 300),
    ...createColumn(RIGHT, 600),
  ];

  expect(getOrder(lines)).toEqual([...LEFT, ...MIDDLE, ...RIGHT]);
});

test('columns with different baselines are read one after another', () => {
  const lines = [...createColumn(LEFT, 0, 118), ...createColumn(RIGHT, 300, 100)];

  expect(getOrder(lines)).toEqual([...LEFT, ...RIGHT]);
});

test('a full-width line separates the columns above it from those below', () => {
  const lines = [
    ...createColumn(LEFT, 0),
    ...createColumn(RIGHT, 300),
    ...createColumn([FULL_WIDTH_TEXT], 0, 240),
    ...createColumn(MIDDLE, 0, 275),
    ...createColumn(RIGHT, 300, 275),
  ];

  expect(getOrder(lines)).toEqual([...LEFT, ...RIGHT, FULL_WIDTH_TEXT, ...MIDDLE, ...RIGHT]);
});

test('a note in the margin does not join a heading to the columns below it', () => {
  const lines = [
    ...createColumn([FULL_WIDTH_TEXT], 0, 60),
    ...createColumn(LEFT, 0),
    ...createColumn(RIGHT, 300),
    ...createColumn(['Note'], 700),
  ];

  expect(getOrder(lines)).toEqual([FULL_WIDTH_TEXT, ...LEFT, ...RIGHT, 'Note']);
});

test('a footer under the first column comes last', () => {
  const lines = [
    ...createColumn(LEFT, 0),
    ...createColumn(RIGHT, 300),
    ...createColumn(['7'], 0, 900),
  ];

  expect(getOrder(lines)).toEqual([...LEFT, ...RIGHT, '7']);
});

test('a table with long descriptions is read row by row', () => {
  const amounts = ['1.00', '2.00', '3.00', '4.00'];
  const lines = [
    ...createColumn(LEFT, 0),
    ...createColumn(RIGHT, 300),
    ...createColumn(amounts, 600),
  ];

  expect(getOrder(lines)).toEqual(LEFT.flatMap((text, row) => [text, RIGHT[row], amounts[row]]));
});

test.each([4, 90, 180, 268])('a page turned by %d degrees has the same order', (degrees) => {
  const lines = rotateLines([...createColumn(LEFT, 0), ...createColumn(RIGHT, 300)], degrees);

  expect(getOrder(lines)).toEqual([...LEFT, ...RIGHT]);
});
