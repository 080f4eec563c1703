import { getDominantAngle, isPerpendicular, type LineBox, reverseBox } from './lineBox';
import { mapInSequence } from './mapInSequence';
import type { RecognizedLine } from './recognizeLine';
import { computeMean, computeSum } from './statistics';

type RecognizeBox = (box: LineBox) => Promise<RecognizedLine>;

const SAMPLE_LINE_COUNT = 3;
/** Lines that score this high are upright, so the other direction is not tried. */
const UPRIGHT_SCORE = 0.95;
/** Upside-down print is read as lookalike letters with scores up to about this value. */
const LOOKALIKE_SCORE = 0.8;
const MIN_REVERSAL_ADVANTAGE = 1.3;

function sumEvidence(lines: RecognizedLine[]): number {
  const characters = lines.flatMap((line) => line.characters);
  return computeSum(
    characters.map(({ probability }) => Math.max(0, probability - LOOKALIKE_SCORE)),
  );
}

/** Reads parallel lines in whichever of the two directions suits the longest of them. */
async function recognizeParallelBoxes(
  boxes: LineBox[],
  recognizeBox: RecognizeBox,
): Promise<RecognizedLine[]> {
  const sortedBoxes = [...boxes].sort((first, second) => second.lengthPx - first.lengthPx);
  const sampleBoxes = sortedBoxes.slice(0, SAMPLE_LINE_COUNT);
  const otherBoxes = sortedBoxes.slice(SAMPLE_LINE_COUNT);
  const sample = await mapInSequence(sampleBoxes, recognizeBox);
  if (computeMean(sample.map((line) => line.score)) < UPRIGHT_SCORE) {
    const reversedSample = await mapInSequence(sampleBoxes.map(reverseBox), recognizeBox);
    if (sumEvidence(reversedSample) > MIN_REVERSAL_ADVANTAGE * sumEvidence(sample)) {
      return [
        ...reversedSample,
        ...(await mapInSequence(otherBoxes.map(reverseBox), recognizeBox)),
      ];
    }
  }
  return [...sample, ...(await mapInSequence(otherBoxes, recognizeBox))];
}

/**
 * Reads every box in its upright direction. The page's main lines share one direction; each line
 * across them, such as a note in the margin, has its own.
 */
export async function recognizeUpright(
  boxes: LineBox[],
  recognizeBox: RecognizeBox,
): Promise<RecognizedLine[]> {
  const pageAngleRadians = getDominantAngle(boxes);
  const mainBoxes = boxes.filter((box) => !isPerpendicular(box, pageAngleRadians));
  const lines = await recognizeParallelBoxes(mainBoxes, recognizeBox);
  for (const box of boxes.filter((candidate) => isPerpendicular(candidate, pageAngleRadians))) {
    lines.push(...(await recognizeParallelBoxes([box], recognizeBox)));
  }
  return lines;
}
