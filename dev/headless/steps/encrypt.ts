import { encryptDocument } from '@/lib/features/protect/encryptDocument';

import type { Step } from '../step';

export const runStep: Step<{ password: string }> = async (context, source, { password }) => ({
  document: await encryptDocument(context, source, password),
  password,
});
