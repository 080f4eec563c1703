import { z } from 'zod';

import type { StyledText } from '@/lib/graphics/textImage';
import { MAX_WATERMARK_LENGTH } from '@/lib/model/limits';

export const MIN_WATERMARK_OPACITY = 0.05;

const WATERMARK_COLOR = '#808080';

export const watermarkSpecSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Enter the text to stamp')
    .max(MAX_WATERMARK_LENGTH, `Use up to ${MAX_WATERMARK_LENGTH} characters`),
  opacity: z.number().min(MIN_WATERMARK_OPACITY).max(1),
  size: z.enum(['S', 'M', 'L']),
  angle: z.enum(['diagonal', 'horizontal']),
});

export type WatermarkSpec = z.infer<typeof watermarkSpecSchema>;

export const DEFAULT_WATERMARK_SPEC: WatermarkSpec = {
  text: 'DRAFT',
  opacity: 0.3,
  size: 'M',
  angle: 'diagonal',
};

export function styleWatermarkText(text: string): StyledText {
  return { text, fontFamily: 'Inter Bold', color: WATERMARK_COLOR };
}
