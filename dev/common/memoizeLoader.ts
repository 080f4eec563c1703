/** Wraps `load` so that it runs on the first call only, and every call shares its result. */
export function memoizeLoader<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let result: Promise<Value> | undefined;
  return () => (result ??= load());
}
