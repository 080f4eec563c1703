import { getLineRects } from './getLineRects';

const EMPTY_BOX = [0, 0, 0, 0];
const CHARACTERS = {
  text: 'ab\r\nc',
  boxes: [
    [0.25, 0, 0.25, 0.25],
    [0.5, 0, 0.25, 0.25],
    EMPTY_BOX,
    EMPTY_BOX,
    [0, 0.5, 0.25, 0.25],
  ].flat(),
};

test('getLineRects returns one rectangle per line', () => {
  expect(getLineRects(CHARACTERS, { start: 0, end: 5 })).toEqual([
    { x: 0.25, y: 0, w: 0.5, h: 0.25 },
    { x: 0, y: 0.5, w: 0.25, h: 0.25 },
  ]);
});

test('getLineRects returns nothing for inserted characters', () => {
  expect(getLineRects(CHARACTERS, { start: 2, end: 4 })).toEqual([]);
});
