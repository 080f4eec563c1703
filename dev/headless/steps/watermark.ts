import { watermarkDocument } from '@/lib/features/watermark/watermarkDocument';
import type { WatermarkSpec } from '@/lib/features/watermark/watermarkSpec';

import type { Step } from '../step';

export const runStep: Step<WatermarkSpec> = async (context, source, watermarkSpec) => ({
  document: await watermarkDocument(context, source, watermarkSpec),
});
