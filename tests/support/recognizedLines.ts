import type { RecognizedLine } from '@/lib/ocr/recognizeLine';

const CHARACTER_WIDTH_PX = 10;
const LINE_HEIGHT_PX = 30;

/** A level line whose print starts at `leftPx`, with every character read at `probability`. */
export function createRecognizedLine(
  text: string,
  { leftPx = 0, middlePx = 0, probability = 0.99 } = {},
): RecognizedLine {
  const lengthPx = text.length * CHARACTER_WIDTH_PX;
  return {
    words: [{ text, start: 0, end: 1 }],
    characters: [...text.replaceAll(' ', '')].map((character) => ({
      text: character,
      probability,
    })),
    score: probability,
    box: {
      center: { x: leftPx + lengthPx / 2, y: middlePx },
      angleRadians: 0,
      lengthPx,
      heightPx: LINE_HEIGHT_PX,
    },
  };
}
