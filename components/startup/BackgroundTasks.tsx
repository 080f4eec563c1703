import type { ReactNode } from 'react';

import { IncomingFilesHandler } from '@/components/import/IncomingFilesHandler';
import { CreatedScanSheet } from '@/components/scan/CreatedScanSheet';
import { useBackgroundIndexing } from '@/hooks/useBackgroundIndexing';

/** The work that belongs to no screen. */
export function BackgroundTasks(): ReactNode {
  useBackgroundIndexing();
  return (
    <>
      <IncomingFilesHandler />
      <CreatedScanSheet />
    </>
  );
}
