import { createHash } from 'node:crypto';

import type { InferenceRuntime } from '@/lib/services/inferenceRuntime';

const outputsByKey = new Map();

/** Runs the real models once per distinct input, because the fault tests repeat each job many times. */
export function memoizeInference(runtime: InferenceRuntime): InferenceRuntime {
  return {
    createSession: async (modelName) => ({
      async run(inputs) {
        const key = modelName + createHash('md5').update(inputs.rgba.data).digest('hex');
        if (!outputsByKey.has(key)) {
          const session = await runtime.createSession(modelName);
          outputsByKey.set(key, await session.run(inputs));
          await session.release();
        }
        return outputsByKey.get(key);
      },
      release: async () => {},
    }),
  };
}
