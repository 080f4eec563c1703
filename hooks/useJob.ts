import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { createJobContext, type JobContext } from '@/lib/documents/context';
import { hasErrorCode } from '@/lib/model/errors';
import type { JobProgress } from '@/lib/model/job';
import { runningJobCountStore } from '@/stores/runningJobs';
import { showErrorToast } from '@/stores/toast';

import { playErrorHaptic, playSuccessHaptic } from './haptics';
import { useLibrary } from './useLibrary';
import { useMountedRef } from './useMountedRef';
import { useRefreshLibrary } from './useRefreshLibrary';

const PROGRESS_INTERVAL_MS = 100;

type JobTask<Result> = (context: JobContext) => Promise<Result>;

interface JobOptions<Result> {
  onSuccess?(result: Result): void;
  /** Returns true when the caller shows `error` itself. It is not called for a cancellation. */
  onError?(error: unknown): boolean;
  /** Omits the success haptic. */
  isSilent?: boolean;
}

export interface JobFailure {
  error: unknown;
  retry(): void;
}

export interface Job {
  isRunning: boolean;
  failure: JobFailure | null;
  /** A separate store, so that progress renders the sheet and not the whole screen. */
  progressStore: StoreApi<JobProgress | null>;
  /** Does nothing while another task of this job runs. */
  start<Result>(task: JobTask<Result>, options?: JobOptions<Result>): void;
  /** Frees the screen at once. The task stops and deletes its output at its next yield. */
  cancel(): void;
  dismissFailure(): void;
  /** Resolves once the latest task has ended, in any way. */
  waitUntilSettled(): Promise<void>;
}

/** Runs one cancellable task at a time, aborts it on unmount, and refreshes the library after it. */
export function useJob(): Job {
  const library = useLibrary();
  const refreshLibrary = useRefreshLibrary();
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<JobFailure | null>(null);
  const [progressStore] = useState(() => createStore<JobProgress | null>(() => null));
  const activeController = useRef<AbortController | null>(null);
  const latestRun = useRef(Promise.resolve());
  const isMounted = useMountedRef();

  const cancel = useCallback(() => {
    activeController.current?.abort();
    activeController.current = null;
    setIsRunning(false);
  }, []);

  useEffect(() => cancel, [cancel]);

  const start = useCallback(
    function startTask<Result>(task: JobTask<Result>, options: JobOptions<Result> = {}): void {
      if (activeController.current) return;
      const controller = new AbortController();
      const { signal } = controller;
      activeController.current = controller;
      Keyboard.dismiss();
      progressStore.setState(null, true);
      setFailure(null);
      setIsRunning(true);

      const onProgress = throttleProgress((progress) => {
        if (activeController.current === controller) progressStore.setState(progress, true);
      });

      async function runTask(): Promise<Result> {
        runningJobCountStore.setState((count) => count + 1);
        try {
          return await task(createJobContext(library, { signal, onProgress }));
        } finally {
          runningJobCountStore.setState((count) => count - 1);
          void refreshLibrary();
          if (activeController.current === controller) {
            activeController.current = null;
            setIsRunning(false);
          }
        }
      }

      function handleSuccess(result: Result): void {
        if (!isMounted.current) return;
        if (!options.isSilent) playSuccessHaptic();
        options.onSuccess?.(result);
      }

      function handleError(error: unknown): void {
        if (!isMounted.current) return;
        if (hasErrorCode(error, 'Cancelled')) {
          showErrorToast(error);
        } else if (!signal.aborted && !options.onError?.(error)) {
          playErrorHaptic();
          setFailure({ error, retry: () => startTask(task, options) });
        }
      }

      latestRun.current = runTask().then(handleSuccess, handleError);
    },
    [isMounted, library, progressStore, refreshLibrary],
  );

  const dismissFailure = useCallback(() => setFailure(null), []);
  const waitUntilSettled = useCallback(() => latestRun.current, []);
  return { isRunning, failure, progressStore, start, cancel, dismissFailure, waitUntilSettled };
}

/** Passes on the latest value, at most once per `PROGRESS_INTERVAL_MS`. */
function throttleProgress(
  listener: (progress: JobProgress) => void,
): (progress: JobProgress) => void {
  let latestProgress: JobProgress;
  let isScheduled = false;
  return (progress) => {
    latestProgress = progress;
    if (isScheduled) return;
    isScheduled = true;
    setTimeout(() => {
      isScheduled = false;
      listener(latestProgress);
    }, PROGRESS_INTERVAL_MS);
  };
}
