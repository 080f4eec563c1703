import { readFile } from 'node:fs/promises';

import { JOBS_SCHEMA } from './job';
import { runJob } from './runJob';

// Runs the app's use cases on files, with the Node stand-ins. It prints one JSON line for each job,
// and the cause of each failure to standard error.

async function runJobFile(jobsPath: string | undefined): Promise<void> {
  if (!jobsPath) throw new Error('Usage: npm run -s headless -- jobs.json');
  for (const job of JOBS_SCHEMA.parse(JSON.parse(await readFile(jobsPath, 'utf8')))) {
    console.log(JSON.stringify(await runJob(job)));
  }
}

void runJobFile(process.argv[2]);
