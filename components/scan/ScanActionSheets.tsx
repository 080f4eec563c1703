import type { ReactNode } from 'react';

import { JobSheet } from '@/components/job/JobSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import type { ScanActions } from '@/hooks/useScanActions';

export function ScanActionSheets({ actions }: { actions: ScanActions }): ReactNode {
  return (
    <>
      <JobSheet job={actions.job} title="Preparing pages" icon="line-scan" tone="blue" />
      <ConfirmSheet
        isVisible={actions.isScannerUnavailable}
        title="The scanner isn't available"
        message="Scanning needs Google Play services. You can photograph the pages with your camera app and import them instead."
        leading={<IconTile icon="line-scan" tone="amber" />}
        cancelLabel="Close"
        confirmLabel="Import image"
        onClose={actions.dismissScannerUnavailable}
        onConfirm={() => {
          actions.dismissScannerUnavailable();
          actions.importImages();
        }}
      />
    </>
  );
}
