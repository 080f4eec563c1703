import { findRecognizedMatches, findRecognizedRects } from './findTermRects';

test('findRecognizedMatches finds a number in which OCR read digits as letters', () => {
  expect(findRecognizedMatches('No. 44lO 2287', '4410 2287')).toEqual([{ start: 4, end: 13 }]);
});

test('findRecognizedRects covers the whole word that contains the term', () => {
  const text = 'A1234B';
  const boxes = [...text].flatMap((_, index) => [0.2 + index * 0.1, 0.5, 0.1, 0.02]);

  const [rect] = findRecognizedRects({ text, boxes }, '1234', { widthPt: 500, heightPt: 500 });

  expect(rect.x).toBeLessThan(0.2);
  expect(rect.x + rect.w).toBeGreaterThan(0.8);
});
