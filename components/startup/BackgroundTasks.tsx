import type { ReactNode } from 'react';

import { IncomingFilesHandler } from '@/components/import/IncomingFilesHandler';
import { useBackgroundIndexing } from '@/hooks/useBackgroundIndexing';

/** The work that belongs to no screen. */
export function BackgroundTasks(): ReactNode {
  useBackgroundIndexing();
  return <IncomingFilesHandler />;
}
