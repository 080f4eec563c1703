import { getRectCenter } from '@/lib/model/geometry';
import { createTestContext, openTextPdf } from '@/tests/support/testLibrary';

import { getMarkRects } from './annotationAppearance';
import { snapMark } from './snapMark';
import { getTextInRects, loadTextLines } from './textLines';

const TEXT = 'alpha beta gamma\ndelta epsilon zeta\neta theta iota';
const ROTATIONS = [0, 90, 180, 270];

async function loadPage(pageOptions = {}) {
  const context = await createTestContext();
  const { pdfEngine } = context.services;
  const { handle } = await openTextPdf(context, { pages: [{ text: TEXT, ...pageOptions }] });
  const pageSize = await pdfEngine.getPageSize(handle, 0);
  return { pageSize, lines: await loadTextLines(pdfEngine, handle, 0, pageSize) };
}

function getWordCenter({ lines }, word) {
  return getRectCenter(
    lines.flatMap(({ words }) => words).find(({ text }) => text.trim() === word).rect,
  );
}

function dragBetweenWords(type, page, startWord, endWord) {
  const drag = { start: getWordCenter(page, startWord), end: getWordCenter(page, endWord) };
  return snapMark(type, page.lines, drag, page.pageSize);
}

test.each(ROTATIONS)('a drag marks whole words in reading order at %d°', async (rotation) => {
  const page = await loadPage({ rotation, cropBox: [40, 300, 400, 500] });

  const { lineRects } = dragBetweenWords('highlight', page, 'gamma', 'epsilon');

  expect(lineRects.map((rect) => getTextInRects(page.lines, [rect]))).toEqual([
    'gamma',
    'delta epsilon',
  ]);
});

test('a backward drag marks the same words', async () => {
  const page = await loadPage();

  expect(dragBetweenWords('highlight', page, 'theta', 'beta')).toEqual(
    dragBetweenWords('highlight', page, 'beta', 'theta'),
  );
});

test('a drag from margin to margin marks the one line that it follows', async () => {
  const page = await loadPage();
  const { y } = getWordCenter(page, 'delta');
  const drag = { start: { x: 0.01, y: y - 0.004 }, end: { x: 0.99, y: y + 0.004 } };

  const { lineRects } = snapMark('highlight', page.lines, drag, page.pageSize);

  expect(getTextInRects(page.lines, lineRects)).toBe('delta epsilon zeta');
});

test.each([
  [0, { x: 0, y: 1 }],
  [90, { x: -1, y: 0 }],
  [180, { x: 0, y: -1 }],
  [270, { x: 1, y: 0 }],
])('an underline lies on the baseline side at %d°', async (rotation, expectedDirection) => {
  const page = await loadPage({ rotation });
  const underline = dragBetweenWords('underline', page, 'beta', 'beta');

  const strokeCenter = getRectCenter(getMarkRects(underline, page.pageSize)[0]);

  const wordCenter = getWordCenter(page, 'beta');
  const getDirection = (distance) => (Math.abs(distance) < 1e-6 ? 0 : Math.sign(distance));
  expect({
    x: getDirection(strokeCenter.x - wordCenter.x),
    y: getDirection(strokeCenter.y - wordCenter.y),
  }).toEqual(expectedDirection);
});

test('a drag that touches no text marks its own area', async () => {
  const { lines, pageSize } = await loadPage();
  const drag = { start: { x: 0.2, y: 0.6 }, end: { x: 0.7, y: 0.8 } };

  const { rect } = snapMark('highlight', lines, drag, pageSize);

  const [x, y, w, h] = [0.2, 0.6, 0.5, 0.2].map((value) => expect.closeTo(value, 2));
  expect(rect).toEqual({ x, y, w, h });
});

test('a level swipe on a scan is as thick as a line of text', () => {
  const drag = { start: { x: 0.2, y: 0.6 }, end: { x: 0.7, y: 0.6 } };

  const { rect } = snapMark('highlight', [], drag, { widthPt: 595, heightPt: 842 });

  expect(rect.h * 842).toBeGreaterThan(12);
});
