import { locateSearchHits } from '@/dev/common/locateSearchHits';

import type { Step } from '../step';

export const runStep: Step<{ query: string }> = async (context, source, { query }) => ({
  document: source.document,
  searchHits: await locateSearchHits(context, source, query),
});
