import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createOnnxInferenceRuntime } from '@/dev/common/onnxInferenceRuntime';
import type { InferenceRuntime } from '@/lib/services/inferenceRuntime';

import { requirePackage } from './requirePackage';

const MODEL_DIRECTORY = join(__dirname, '../../assets/ocr');

export function createNodeInferenceRuntime(threadCount: number): InferenceRuntime {
  return createOnnxInferenceRuntime({
    loadRuntime: async () => requirePackage('onnxruntime-node'),
    loadModel: (modelName) => readFile(join(MODEL_DIRECTORY, `${modelName}.onnx`)),
    sessionOptions: { intraOpNumThreads: threadCount, interOpNumThreads: 1 },
  });
}
