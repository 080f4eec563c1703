import { compressDocument } from '@/lib/features/compress/compressDocument';

import type { Step } from '../step';

export const runStep: Step<{ targetBytes: number }> = async (context, source, { targetBytes }) => ({
  document: await compressDocument(context, source, targetBytes),
});
