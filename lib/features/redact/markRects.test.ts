import { createRectAround, convertDragToMarkRect } from './markRects';

test('convertDragToMarkRect gives a horizontal swipe the height of a line', () => {
  expect(convertDragToMarkRect({ x: 0.2, y: 0.5, w: 0.4, h: 0 }).h).toBe(0.018);
});

test('createRectAround keeps the rectangle on the page', () => {
  expect(createRectAround({ x: 1, y: 0 }, 0.5, 0.25)).toEqual({ x: 0.5, y: 0, w: 0.5, h: 0.25 });
});
