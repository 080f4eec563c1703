import { create } from 'zustand';

import type { CreatedScan } from '@/lib/features/scan/createScanDocument';

/** A new scan whose OCR left pages out, until the user has read why. */
export const useCreatedScanStore = create<{ createdScan: CreatedScan | null }>(() => ({
  createdScan: null,
}));
