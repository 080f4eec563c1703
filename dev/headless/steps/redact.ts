import { readDocumentText } from '@/lib/features/redact/readDocumentText';
import { redactDocument } from '@/lib/features/redact/redactDocument';
import type { RedactionMark } from '@/lib/features/redact/redaction';
import { searchTerms } from '@/lib/features/redact/searchTerms';

import type { Step } from '../step';

interface RedactParameters {
  marks?: RedactionMark[];
  terms?: string[];
}

export const runStep: Step<RedactParameters> = async (
  context,
  source,
  { marks = [], terms = [] },
) => {
  const searches =
    terms.length > 0
      ? await searchTerms(context, source, await readDocumentText(context, source), terms)
      : [];
  const { document } = await redactDocument(context, source, {
    marks: [...marks, ...searches.flatMap((search) => search.marks)],
    terms: terms.map((text) => ({ text, exemptPageIndexes: [] })),
  });
  return { document };
};
