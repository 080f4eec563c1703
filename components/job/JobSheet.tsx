import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import type { ToolHeading } from '@/components/tools/toolRegistry';
import type { Job } from '@/hooks/useJob';
import type { JobProgress, JobStage } from '@/lib/model/job';

import { FailureSheet } from './FailureSheet';

const ANNOUNCEMENT_INTERVAL_MS = 5000;

const DESCRIPTION_BY_STAGE: Record<Exclude<JobStage, 'processing'>, string> = {
  preparing: 'Getting ready',
  writing: 'Saving',
  encrypting: 'Locking with the password',
  verifying: 'Checking the result',
};

function describeProgress(progress: JobProgress | null): string {
  if (!progress) return DESCRIPTION_BY_STAGE.preparing;
  const { stage, completedCount, totalCount } = progress;
  if (stage !== 'processing') return DESCRIPTION_BY_STAGE[stage];
  return `Page ${Math.min(completedCount + 1, totalCount)} of ${totalCount}`;
}

interface JobSheetProps extends ToolHeading {
  job: Job;
}

/** Shows a job's progress while it runs, and its error when it fails. */
export function JobSheet(props: JobSheetProps): ReactNode {
  const { isRunning, failure, dismissFailure } = props.job;
  if (isRunning) return <ProgressSheet {...props} />;
  if (!failure) return null;
  return <FailureSheet error={failure.error} onRetry={failure.retry} onClose={dismissFailure} />;
}

function ProgressSheet({ job, title, icon, tone }: JobSheetProps): ReactNode {
  const progress = useStore(job.progressStore);
  const description = describeProgress(progress);
  const fraction =
    progress && progress.totalCount > 1 ? progress.completedCount / progress.totalCount : null;

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const announceProgress = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibility(`${title}. ${description}`),
  );
  useEffect(() => {
    announceProgress();
    const interval = setInterval(() => announceProgress(), ANNOUNCEMENT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <Sheet
      isVisible
      isDismissedByTouch={false}
      onClose={job.cancel}
      title={title}
      subtitle={description}
      leading={<IconTile icon={icon} tone={tone} />}
      footer={<Button label="Cancel" variant="secondary" onPress={job.cancel} />}
    >
      <ProgressBar fraction={fraction} label={title} />
    </Sheet>
  );
}
