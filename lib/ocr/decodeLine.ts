import recognizerDictionary from '@/assets/ocr/recognizer-dictionary.json';

import { computeMean } from './statistics';

/** The recogniser's outputs for one line image. */
export interface RecognizerOutput {
  /** The most probable label of each step. */
  labels: ArrayLike<number>;
  /** The probability of that label. */
  scores: ArrayLike<number>;
  /** The number of dark pixels in each column. */
  foregroundPixelCounts: ArrayLike<number>;
}

/** `start` and `end` are fractions of the line's length. */
export interface Word {
  text: string;
  start: number;
  end: number;
}

export interface DecodedCharacter {
  text: string;
  probability: number;
}

export interface DecodedLine {
  words: Word[];
  /** Without the spaces. */
  characters: DecodedCharacter[];
  /** The mean probability of `characters`, or 0 when nothing was read. */
  score: number;
}

/** A range of columns of the line image. `end` is exclusive. */
interface ColumnRange {
  start: number;
  end: number;
}

const COLUMNS_PER_STEP = 3;
/** The border of a table cell is read as a vertical bar. */
const WORD_SEPARATORS = [' ', '|'];

/** Greedy CTC decoding. A word's columns run from its first character's step to its last one's. */
function collapseLabels({ labels, scores }: RecognizerOutput): {
  words: (ColumnRange & { text: string })[];
  characters: DecodedCharacter[];
} {
  const words: (ColumnRange & { text: string })[] = [];
  const characters: DecodedCharacter[] = [];
  let isInsideWord = false;
  for (let step = 0; step < labels.length; step++) {
    const label = labels[step] ?? recognizerDictionary.blank;
    const text = recognizerDictionary.dictionary[label];
    // The blank label has an empty entry.
    if (!text) continue;
    if (WORD_SEPARATORS.includes(text)) {
      isInsideWord = false;
      continue;
    }

    const probability = scores[step] ?? 0;
    const previousCharacter = characters[characters.length - 1];
    if (previousCharacter && label === labels[step - 1]) {
      previousCharacter.probability = Math.max(previousCharacter.probability, probability);
      continue;
    }
    characters.push({ text, probability });
    const column = step * COLUMNS_PER_STEP;
    const word = isInsideWord ? words[words.length - 1] : undefined;
    if (word) {
      word.text += text;
      word.end = column + COLUMNS_PER_STEP;
    } else {
      words.push({ text, start: column, end: column + COLUMNS_PER_STEP });
    }
    isInsideWord = true;
  }
  return { words, characters };
}

/**
 * Returns the widest stretch of the emptiest columns in `start..end`. A step marks only some column
 * of its character, and an underline leaves no column empty.
 */
function findGap(pixelCounts: ArrayLike<number>, start: number, end: number): ColumnRange {
  let gap = { start, end: start };
  let minCount = Infinity;
  let stretchStart = start;
  for (let column = start; column < end; column++) {
    const count = pixelCounts[column] ?? 0;
    if (count < minCount) {
      minCount = count;
      stretchStart = column;
      gap = { start: column, end: column + 1 };
    } else if (count > minCount) {
      stretchStart = column + 1;
    } else if (column + 1 - stretchStart > gap.end - gap.start) {
      gap = { start: stretchStart, end: column + 1 };
    }
  }
  return gap;
}

export function decodeLine(output: RecognizerOutput): DecodedLine {
  const { words, characters } = collapseLabels(output);
  const pixelCounts = output.foregroundPixelCounts;
  const columnCount = pixelCounts.length;
  let gapBefore = findGap(pixelCounts, 0, words[0]?.start ?? 0);
  const trimmedWords = words.map((word, index) => {
    const gapAfter = findGap(pixelCounts, word.end, words[index + 1]?.start ?? columnCount);
    const start = gapBefore.end / columnCount;
    gapBefore = gapAfter;
    return { text: word.text, start, end: gapAfter.start / columnCount };
  });
  const score = computeMean(characters.map((character) => character.probability));
  return { words: trimmedWords, characters, score };
}
