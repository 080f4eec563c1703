import { NativeModules } from 'react-native';

import { inferenceRuntime } from './inferenceRuntime';

jest.mock('expo-asset', () => ({}));
jest.mock('react-native', () => ({ NativeModules: {} }));
jest.mock('@/assets/ocr/quality-tiles.onnx', () => 1);
jest.mock('@/assets/ocr/text-detector.onnx', () => 2);
jest.mock('@/assets/ocr/text-recognizer.onnx', () => 3);

test.each([
  ['is not linked', undefined],
  ['fails to install', { install: () => false }],
])(
  'createSession rejects before the import when the runtime %s',
  async (_condition, nativeModule) => {
    NativeModules.Onnxruntime = nativeModule;

    await expect(inferenceRuntime.createSession('text-detector')).rejects.toMatchObject({
      code: 'OcrUnavailable',
      cause: { message: 'The ONNX Runtime bindings did not install' },
    });
  },
);
