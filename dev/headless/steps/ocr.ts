import { recognizeText } from '@/lib/features/ocr/recognizeText';

import type { Step } from '../step';

export const runStep: Step<unknown> = (context, source) => recognizeText(context, source);
