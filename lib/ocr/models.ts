import type {
  InferenceRuntime,
  InferenceSession,
  OutputTensor,
} from '@/lib/services/inferenceRuntime';

export interface OcrModels {
  qualityTiles: InferenceSession;
  detector: InferenceSession;
  recognizer: InferenceSession;
}

export function getOutput(
  outputs: Record<string, OutputTensor>,
  name: string,
): OutputTensor['data'] {
  const output = outputs[name];
  if (!output) throw new Error(`Output ${name} is not among ${Object.keys(outputs).join(', ')}`);
  return output.data;
}

/** The models load on the first call of `getModels`, and are released when `callback` settles. */
export async function withOcrModels<Result>(
  runtime: InferenceRuntime,
  callback: (getModels: () => Promise<OcrModels>) => Promise<Result>,
): Promise<Result> {
  const sessions: InferenceSession[] = [];
  const createSession: InferenceRuntime['createSession'] = async (modelName) => {
    const session = await runtime.createSession(modelName);
    sessions.push(session);
    return session;
  };
  const loadModels = async (): Promise<OcrModels> => ({
    qualityTiles: await createSession('quality-tiles'),
    detector: await createSession('text-detector'),
    recognizer: await createSession('text-recognizer'),
  });
  let models: Promise<OcrModels> | undefined;
  try {
    return await callback(() => (models ??= loadModels()));
  } finally {
    await Promise.all(sessions.map((session) => session.release()));
  }
}
