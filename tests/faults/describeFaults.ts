import { readFileSync } from 'node:fs';

import { createNodeServices, type NodeServices } from '@/dev/node/services';
import { openLibrary } from '@/lib/documents/openLibrary';
import { getScanDirectory } from '@/lib/features/scan/scanPage';
import { listFiles } from '@/tests/support/listFiles';
import type { TestContext } from '@/tests/support/testLibrary';

import { createFaultyContext, FAULTS, type Fault } from './faultInjection';
import { memoizeInference } from './memoizeInference';

/** Sets up the job's inputs, and returns the function that runs it. */
type PrepareJob = (context: TestContext) => Promise<() => Promise<unknown>>;

const EXPECTED_CODE_BY_FAULT = { cancel: 'Cancelled', 'full disk': 'LowStorage' };

/** Maps each file of the library to its content. */
function readLibraryFiles({ fileStore }: NodeServices) {
  const paths = listFiles(fileStore.libraryDirectory);
  return Object.fromEntries(paths.map((path) => [path, readFileSync(path, 'latin1')]));
}

async function expectConsistentLibrary(services: NodeServices) {
  const { repo } = await openLibrary(services);
  const documents = await repo.documents.listDocuments();
  const documentPaths = documents.flatMap(({ filePath, thumbnailPath }) =>
    thumbnailPath ? [filePath, thumbnailPath] : [filePath],
  );
  const storedPaths = listFiles(services.fileStore.libraryDirectory).filter(
    (path) => !path.startsWith(getScanDirectory(services)),
  );

  expect(storedPaths).toEqual(documentPaths.sort());
  expect(listFiles(services.fileStore.cacheDirectory)).toEqual([]);
  for (const { filePath, sizeBytes } of documents) {
    expect(services.fileStore.getFileSize(filePath)).toBe(sizeBytes);
  }
}

/** Runs the job with one fault, restarts, and returns false when the job has no step `faultIndex`. */
async function runJobWithFault(prepareJob: PrepareJob, fault: Fault, faultIndex: number) {
  const nodeServices = await createNodeServices();
  const services = {
    ...nodeServices,
    inferenceRuntime: memoizeInference(nodeServices.inferenceRuntime),
  };
  try {
    const { context, armFault, hasInjectedFault } = await createFaultyContext(
      services,
      fault,
      faultIndex,
    );
    const runJob = await prepareJob(context);
    const filesBefore = readLibraryFiles(services);
    const documentsBefore = await context.repo.documents.listDocuments();
    const handlesBefore = services.pdfEngine.getOpenHandles();

    armFault();
    const error = await runJob().then(
      () => null,
      (reason) => reason,
    );
    await context.repo.close();

    if (!hasInjectedFault()) expect(error).toBeNull();
    if (fault !== 'killed process') {
      expect(services.pdfEngine.getOpenHandles()).toEqual(handlesBefore);
      if (error) expect(listFiles(services.fileStore.cacheDirectory)).toEqual([]);
      if (error) expect(readLibraryFiles(services)).toEqual(filesBefore);
      if (error && fault !== 'failure') expect(error.code).toBe(EXPECTED_CODE_BY_FAULT[fault]);
    }
    await expectConsistentLibrary(services);
    const filesAfter = readLibraryFiles(services);
    const { repo } = await openLibrary(services);
    for (const { id, filePath } of documentsBefore) {
      if (await repo.documents.findDocument(id))
        expect(filesAfter[filePath]).toBe(filesBefore[filePath]);
    }
    return hasInjectedFault();
  } catch (error) {
    error.message = `At step ${faultIndex}: ${error.message}`;
    throw error;
  } finally {
    await services.dispose();
  }
}

/** Declares one test per kind of fault. Each injects its fault at every step of the job in turn. */
export function describeFaults(
  jobName: string,
  prepareJob: PrepareJob,
  faults: readonly Fault[] = FAULTS,
) {
  test.each(faults)(
    `${jobName} loses nothing and leaves nothing behind after a %s at any step`,
    async (fault) => {
      let stepCount = 0;
      while (await runJobWithFault(prepareJob, fault, stepCount)) stepCount++;

      expect(stepCount).toBeGreaterThan(0);
    },
  );
}
