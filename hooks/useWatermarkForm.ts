import { useState } from 'react';

import {
  styleWatermarkText,
  type WatermarkSpec,
  watermarkSpecSchema,
} from '@/lib/features/watermark/watermarkSpec';
import { NO_VISIBLE_TEXT_MESSAGE, type TextPreview } from '@/lib/graphics/textImage';
import { describeError } from '@/lib/model/describeError';
import { lastWatermarkStore } from '@/stores/lastWatermark';

import { useTextPreview } from './useTextPreview';

interface WatermarkForm {
  spec: WatermarkSpec;
  textPreview: TextPreview | null;
  textError: string | undefined;
  hasEditedText: boolean;
  updateSpec(changes: Partial<WatermarkSpec>): void;
  keepForNextDocument(): void;
}

export function useWatermarkForm(): WatermarkForm {
  const [initialSpec] = useState(lastWatermarkStore.getState);
  const [spec, setSpec] = useState(initialSpec);
  const preview = useTextPreview(styleWatermarkText(spec.text));

  function getTextError(): string | undefined {
    const { error } = watermarkSpecSchema.safeParse(spec);
    if (error) return error.issues[0]?.message;
    if (preview.error) return describeError(preview.error).message;
    return preview.isCurrent && preview.value === null ? NO_VISIBLE_TEXT_MESSAGE : undefined;
  }

  return {
    spec,
    textPreview: preview.value ?? null,
    textError: getTextError(),
    hasEditedText: spec.text !== initialSpec.text && spec.text.trim() !== '',
    updateSpec: (changes) => setSpec((previousSpec) => ({ ...previousSpec, ...changes })),
    keepForNextDocument: () => lastWatermarkStore.setState(spec),
  };
}
