import { searchDocument } from '@/lib/features/viewer/searchDocument';

import type { Step } from '../step';

export const runStep: Step<{ query: string }> = async (context, source, { query }) => ({
  document: source.document,
  searchHits: await searchDocument(context, source, query),
});
