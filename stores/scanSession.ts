import { format } from 'date-fns/format';
import { create } from 'zustand';

import type { ScanPage } from '@/lib/features/scan/scanPage';

export interface ScanSession {
  pages: ScanPage[];
  title: string;
  ocrRequested: boolean;
  operation: 'scan' | 'import_image';
}

export const useScanSession = create<ScanSession>(() => ({
  pages: [],
  title: '',
  ocrRequested: false,
  operation: 'scan',
}));

/** Appends `pages`. The first pages of a session also set its title and operation. */
export function appendScanPages(pages: ScanPage[], operation: ScanSession['operation']): void {
  useScanSession.setState((session) =>
    session.pages.length > 0
      ? { pages: [...session.pages, ...pages] }
      : { pages, operation, title: `Scan ${format(new Date(), 'yyyy-MM-dd HH:mm')}` },
  );
}
