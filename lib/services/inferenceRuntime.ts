export type ModelName = 'text-detector' | 'text-recognizer' | 'quality-tiles';

export interface InputTensor {
  /** Must span its whole buffer: the phone's runtime ignores `byteOffset`. */
  data: Uint8Array;
  dimensions: number[];
}

export interface OutputTensor {
  data: Uint8Array | Int32Array | Float32Array;
  dimensions: readonly number[];
}

export interface InferenceSession {
  run(inputs: Record<string, InputTensor>): Promise<Record<string, OutputTensor>>;
  release(): Promise<void>;
}

export interface InferenceRuntime {
  /** Loads the runtime on first use, then `assets/ocr/<modelName>.onnx`. Rejects with `OcrUnavailable`. */
  createSession(modelName: ModelName): Promise<InferenceSession>;
}
