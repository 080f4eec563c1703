const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` after the current Jest test. The last one registered runs first. */
export function registerCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});
