import type * as Onnx from 'onnxruntime-node';

import { AppError } from '@/lib/model/errors';
import type {
  InferenceRuntime,
  InferenceSession,
  ModelName,
  OutputTensor,
} from '@/lib/services/inferenceRuntime';

/** The API that onnxruntime-node and onnxruntime-web share. */
export type OnnxRuntime = Pick<typeof Onnx, 'InferenceSession' | 'Tensor' | 'env'>;

interface OnnxHost {
  loadRuntime(): Promise<OnnxRuntime>;
  loadModel(modelName: ModelName): Promise<Uint8Array>;
  sessionOptions?: Onnx.InferenceSession.SessionOptions;
}

function wrapSession({ Tensor }: OnnxRuntime, session: Onnx.InferenceSession): InferenceSession {
  return {
    async run(inputs) {
      const feeds = Object.entries(inputs).map(([name, { data, dimensions }]) => {
        // The phone's runtime ignores byteOffset, and would read other bytes without an error.
        if (data.byteLength !== data.buffer.byteLength) {
          throw new RangeError(`The data of input ${name} does not span its whole buffer`);
        }
        return [name, new Tensor('uint8', data, dimensions)];
      });
      const outputs = await session.run(Object.fromEntries(feeds));
      return Object.fromEntries(
        Object.entries(outputs).map(([name, { data, dims }]) => [
          name,
          { data: data as OutputTensor['data'], dimensions: dims },
        ]),
      );
    },
    release: () => session.release(),
  };
}

export function createOnnxInferenceRuntime(host: OnnxHost): InferenceRuntime {
  return {
    async createSession(modelName) {
      try {
        const runtime = await host.loadRuntime();
        const model = await host.loadModel(modelName);
        const session = await runtime.InferenceSession.create(model, {
          // As on the phone.
          enableMemPattern: false,
          ...host.sessionOptions,
        });
        return wrapSession(runtime, session);
      } catch (cause) {
        throw new AppError('OcrUnavailable', `Cannot load model ${modelName}`, { cause });
      }
    },
  };
}
