import { Asset } from 'expo-asset';
import { NativeModules } from 'react-native';

import qualityTilesModel from '@/assets/ocr/quality-tiles.onnx';
import textDetectorModel from '@/assets/ocr/text-detector.onnx';
import textRecognizerModel from '@/assets/ocr/text-recognizer.onnx';
import { AppError } from '@/lib/model/errors';
import type {
  InferenceRuntime,
  InferenceSession,
  ModelName,
  OutputTensor,
} from '@/lib/services/inferenceRuntime';

import { convertUriToPath } from './fileUri';

const ASSET_ID_BY_MODEL: Record<ModelName, number> = {
  'text-detector': textDetectorModel,
  'text-recognizer': textRecognizerModel,
  'quality-tiles': qualityTilesModel,
};

/** Without its bindings the package throws on import, and Metro reports that as fatal. */
function installBindings(): void {
  if ('OrtApi' in globalThis || NativeModules.Onnxruntime?.install()) return;
  throw new Error('The ONNX Runtime bindings did not install');
}

/** In a release build, this copies the model from the APK to the cache directory. */
async function getModelPath(modelName: ModelName): Promise<string> {
  const { localUri } = await Asset.fromModule(ASSET_ID_BY_MODEL[modelName]).downloadAsync();
  if (localUri === null) throw new Error(`Model ${modelName} has no localUri`);
  return convertUriToPath(localUri);
}

function mapValues<Input, Output>(
  record: Record<string, Input>,
  convertValue: (value: Input) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [name, convertValue(value)]),
  );
}

async function createSession(modelName: ModelName): Promise<InferenceSession> {
  installBindings();
  const runtime = await import('onnxruntime-react-native');
  const session = await runtime.InferenceSession.create(await getModelPath(modelName), {
    // Input sizes vary, and a memory pattern would reserve another block for each size.
    enableMemPattern: false,
  });
  return {
    async run(inputs) {
      const outputs = await session.run(
        mapValues(inputs, ({ data, dimensions }) => new runtime.Tensor('uint8', data, dimensions)),
      );
      return mapValues(outputs, ({ data, dims }) => ({
        data: data as OutputTensor['data'],
        dimensions: dims,
      }));
    },
    release: () => session.release(),
  };
}

export const inferenceRuntime: InferenceRuntime = {
  createSession: (modelName) =>
    createSession(modelName).catch((error: unknown) => {
      throw new AppError('OcrUnavailable', `Model ${modelName} did not load`, { cause: error });
    }),
};
