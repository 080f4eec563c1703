import { AppError } from '@/lib/model/errors';
import type { JobControl, JobProgress } from '@/lib/model/job';
import type { Services } from '@/lib/services/services';
import type { Repo } from '@/lib/storage/repo';

export interface LibraryContext {
  readonly services: Services;
  readonly repo: Repo;
}

export interface JobContext extends LibraryContext, JobControl {}

export interface JobOptions {
  signal?: AbortSignal;
  onProgress?: (progress: JobProgress) => void;
}

export function createJobContext(
  { services, repo }: LibraryContext,
  { signal = new AbortController().signal, onProgress }: JobOptions = {},
): JobContext {
  return {
    services,
    repo,
    signal,
    reportProgress: (progress) => onProgress?.(progress),
    yieldControl: async () => {
      await services.yieldToEventLoop();
      if (signal.aborted) throw new AppError('Cancelled', 'The job was cancelled');
    },
  };
}
