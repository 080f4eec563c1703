import { createStore } from 'zustand';

import { DEFAULT_WATERMARK_SPEC, type WatermarkSpec } from '@/lib/features/watermark/watermarkSpec';

/** The watermark that the next document starts with. It lasts until the app closes. */
export const lastWatermarkStore = createStore<WatermarkSpec>(() => DEFAULT_WATERMARK_SPEC);
