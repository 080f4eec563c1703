import { createNodeInferenceRuntime } from '@/dev/node/inferenceRuntime';
import { registerCleanup } from '@/tests/support/cleanup';

const DIMENSIONS = [1, 64, 64, 4];
const BYTE_COUNT = 64 * 64 * 4;

async function createSession(modelName) {
  const session = await createNodeInferenceRuntime(1).createSession(modelName);
  registerCleanup(session.release);
  return session;
}

test('each output has as many values as its dimensions state', async () => {
  const session = await createSession('text-detector');

  const outputs = await session.run({
    rgba: { data: new Uint8Array(BYTE_COUNT), dimensions: DIMENSIONS },
  });

  const [{ data, dimensions }] = Object.values(outputs);
  expect(data).toHaveLength(dimensions.reduce((product, size) => product * size));
});

test('an input that is part of a larger buffer is refused', async () => {
  const session = await createSession('text-detector');
  const data = new Uint8Array(BYTE_COUNT + 1).subarray(1);

  await expect(session.run({ rgba: { data, dimensions: DIMENSIONS } })).rejects.toThrow(/buffer/);
});

test('a missing model rejects with OcrUnavailable', async () => {
  await expect(createSession('missing')).rejects.toMatchObject({ code: 'OcrUnavailable' });
});
