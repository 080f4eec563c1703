export type JobStage = 'preparing' | 'processing' | 'writing' | 'encrypting' | 'verifying';

/** During `processing` the counts are pages. In other stages only their ratio is meaningful. */
export interface JobProgress {
  stage: JobStage;
  completedCount: number;
  totalCount: number;
}

/** Connects a long-running operation to its caller. */
export interface JobControl {
  readonly signal: AbortSignal;
  reportProgress(progress: JobProgress): void;
  /**
   * Lets the event loop run, then rejects with `Cancelled` when `signal` is aborted. Await it once
   * a page, and inside any loop that can run for more than a few milliseconds.
   */
  yieldControl(): Promise<void>;
}

/** Reports that work on item `index` of `totalCount` starts, and yields. */
export function startPage(
  control: JobControl,
  index: number,
  totalCount: number,
  stage: JobStage = 'processing',
): Promise<void> {
  control.reportProgress({ stage, completedCount: index, totalCount });
  return control.yieldControl();
}

/** Reports that a stage without countable steps starts, and yields. */
export function startStage(control: JobControl, stage: JobStage): Promise<void> {
  return startPage(control, 0, 1, stage);
}
