import type { ReactNode } from 'react';

import { JobSheet } from '@/components/job/JobSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { IconTile } from '@/components/ui/IconTile';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import type { Job } from '@/hooks/useJob';
import type { ScanActions } from '@/hooks/useScanActions';

/** Cancelling deletes pages that may exist nowhere else, so it asks first. */
function PreparationSheet({ job }: { job: Job }): ReactNode {
  const guard = useDiscardConfirmation(true, job.cancel);
  if (!guard.isConfirming) {
    const guardedJob = { ...job, cancel: guard.requestDiscard };
    return <JobSheet job={guardedJob} title="Preparing pages" icon="line-scan" tone="blue" />;
  }
  return (
    <DiscardSheet
      guard={guard}
      title="Discard the new pages?"
      message="They are still being prepared, and won't be added."
      cancelLabel="Keep going"
    />
  );
}

export function ScanActionSheets({ actions }: { actions: ScanActions }): ReactNode {
  const { job } = actions;
  return (
    <>
      <PreparationSheet key={String(job.isRunning)} job={job} />
      <ConfirmSheet
        isVisible={actions.isScannerUnavailable}
        title="The scanner isn't available"
        message="Scanning needs Google Play services. You can photograph the pages with your camera app and import them instead."
        leading={<IconTile icon="line-scan" tone="amber" />}
        cancelLabel="Close"
        confirmLabel="Import image"
        onClose={actions.dismissScannerUnavailable}
        onConfirm={actions.importInsteadOfScanning}
      />
    </>
  );
}
