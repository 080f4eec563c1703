import { copyFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';

import { createNodeServices } from '@/dev/node/services';
import { createJobContext, type JobContext } from '@/lib/documents/context';
import { withOpenDocument } from '@/lib/documents/openDocument';
import { openLibrary } from '@/lib/documents/openLibrary';
import { exportDocument } from '@/lib/features/export/exportDocument';
import { createDefaultRequest } from '@/lib/features/export/exportRequest';
import { describeError } from '@/lib/model/describeError';

import { importInputs } from './importInputs';
import type { Job } from './job';
import type { Step, StepResult } from './step';

interface JobReport extends Partial<Omit<StepResult, 'password'>> {
  /** The message that the user would see. */
  errorMessage: string | null;
  stepDurationsMs: number[];
}

/** Fills `report` as it goes, so that a failed job still reports its earlier steps. */
async function runSteps(context: JobContext, job: Job, report: JobReport): Promise<void> {
  let document = await importInputs(context, job);
  let { password } = job;
  report.document = document;
  for (const step of job.steps) {
    const { runStep }: { runStep: Step<unknown> } = await import(`./steps/${step.operation}.ts`);
    const startTimeMs = performance.now();
    const { password: outputPassword, ...result } = await withOpenDocument(
      context,
      document,
      password,
      (source) => runStep(context, source, step),
    );
    report.stepDurationsMs.push(Math.round(performance.now() - startTimeMs));
    Object.assign(report, result);
    document = result.document;
    if (outputPassword !== undefined) password = outputPassword;
  }
  await exportDocument(context, { document, source: null }, createDefaultRequest(document), 'save');
}

/** Imports into an empty library, applies the steps, and exports the last document. */
export async function runJob(job: Job): Promise<JobReport> {
  const services = await createNodeServices({
    inferenceThreadCount: Math.min(2, availableParallelism()),
  });
  const report: JobReport = { errorMessage: null, stepDurationsMs: [] };
  try {
    await runSteps(createJobContext(await openLibrary(services)), job, report);
    for (const path of services.exportTarget.exports.flatMap(({ paths }) => paths)) {
      await copyFile(path, job.outputPath);
    }
  } catch (error) {
    console.error(job.inputPaths[0], error);
    report.errorMessage = describeError(error).message;
  } finally {
    await services.dispose();
  }
  return report;
}
