import type { DecodedCharacter } from './decodeLine';
import { getTotalLengthPx } from './lineBox';
import type { RecognizedLine } from './recognizeLine';
import { computeSum } from './statistics';

export interface ScriptRating {
  confidence: number;
  latinRatio: number;
  isLatin: boolean;
}

const MIN_LATIN_RATIO = 0.8;
const MIN_CONFIDENCE = 0.6;

/** Fewer letters than this say too little about a line's script. */
const MIN_LETTER_COUNT = 12;
const CERTAIN_LINE_SCORE = 0.98;
const MIN_LINE_SCORE = 0.85;
const MIN_DISTINCTIVE_SHARE = 0.2;
const MIN_DISTINCTIVE_PROBABILITY = 0.95;
/** Cyrillic and Greek have letters of the same shapes, which the recogniser reads confidently. */
const LOOKALIKE_LETTERS = 'ABCEHKMOPTXYabcekmopxy';

/** One line, or all short lines together. */
interface Sample {
  lines: RecognizedLine[];
  letters: DecodedCharacter[];
}

function getLengthPx(lines: RecognizedLine[]): number {
  return getTotalLengthPx(lines.map((line) => line.box));
}

function computeWeightedScore(lines: RecognizedLine[]): number {
  return computeSum(lines.map((line) => line.score * line.box.lengthPx)) / getLengthPx(lines);
}

/** A logo or a signature is detected as a line too, and reads as noise. */
export function isLegible(line: RecognizedLine): boolean {
  return line.score >= MIN_CONFIDENCE;
}

function isLetter({ text }: DecodedCharacter): boolean {
  return text.toLowerCase() !== text.toUpperCase();
}

function isDistinctive({ text, probability }: DecodedCharacter): boolean {
  return probability >= MIN_DISTINCTIVE_PROBABILITY && !LOOKALIKE_LETTERS.includes(text);
}

function isLatinSample({ lines, letters }: Sample): boolean {
  const score = computeWeightedScore(lines);
  if (score >= CERTAIN_LINE_SCORE) return true;
  const distinctiveShare = letters.filter(isDistinctive).length / letters.length;
  const hasLatinShapes =
    letters.length < MIN_LETTER_COUNT || distinctiveShare >= MIN_DISTINCTIVE_SHARE;
  return score >= MIN_LINE_SCORE && hasLatinShapes;
}

function createSamples(lines: RecognizedLine[]): Sample[] {
  const samples = lines.map((line) => ({
    lines: [line],
    letters: line.characters.filter(isLetter),
  }));
  const shortSamples = samples.filter((sample) => sample.letters.length < MIN_LETTER_COUNT);
  const mergedSample = {
    lines: shortSamples.flatMap((sample) => sample.lines),
    letters: shortSamples.flatMap((sample) => sample.letters),
  };
  const longSamples = samples.filter((sample) => sample.letters.length >= MIN_LETTER_COUNT);
  return shortSamples.length > 0 ? [...longSamples, mergedSample] : longSamples;
}

/**
 * The script gate, for at least one line. The recogniser outputs Latin letters for any script, so
 * `latinRatio` is the share of the total line length that it reads as it reads Latin print.
 */
export function rateScript(lines: RecognizedLine[]): ScriptRating {
  const latinSamples = createSamples(lines.filter(isLegible)).filter(isLatinSample);
  const latinLengthPx = getLengthPx(latinSamples.flatMap((sample) => sample.lines));
  const latinRatio = Math.min(1, latinLengthPx / getLengthPx(lines));
  const confidence = computeWeightedScore(lines);
  const isLatin = latinRatio >= MIN_LATIN_RATIO && confidence >= MIN_CONFIDENCE;
  return { confidence, latinRatio, isLatin };
}
