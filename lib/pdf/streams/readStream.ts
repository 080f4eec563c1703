import type { PDFStream } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';

import { decodeStreamInSteps } from './decodeStream';

/** `decodeStream`, yielding between chunks. */
export async function readStream(stream: PDFStream, control: JobControl): Promise<Uint8Array> {
  const steps = decodeStreamInSteps(stream);
  let step = steps.next();
  while (!step.done) {
    await control.yieldControl();
    step = steps.next();
  }
  return step.value;
}
