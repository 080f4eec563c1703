import type { AnnotationText } from './documentText';
import { containsAnyTerm, findTermMatches } from './termSearch';

/** Orders by row, and from left to right within a row. */
function compareByPosition(
  { rect: first }: AnnotationText,
  { rect: second }: AnnotationText,
): number {
  const distanceY = first.y + first.h / 2 - (second.y + second.h / 2);
  return Math.abs(distanceY) < Math.min(first.h, second.h) / 2 ? first.x - second.x : distanceY;
}

/** Forms split an account number or a name into one field per group, or even per character. */
function findSpannedFields(annotations: AnnotationText[], term: string): AnnotationText[] {
  const fields = annotations.filter(({ fieldValue }) => fieldValue !== '').sort(compareByPosition);
  const matches = findTermMatches(fields.map(({ fieldValue }) => fieldValue).join(''), term);
  let end = 0;
  return fields.filter(({ fieldValue }) => {
    const start = end;
    end += fieldValue.length;
    return matches.some((match) => match.start < end && start < match.end);
  });
}

/** Returns the annotations that contain `term`, and the consecutive form fields that spell it. */
export function findTermAnnotations(annotations: AnnotationText[], term: string): AnnotationText[] {
  const spannedFields = new Set(findSpannedFields(annotations, term));
  return annotations.filter(
    (annotation) => spannedFields.has(annotation) || containsAnyTerm(annotation.text, [term]),
  );
}
