/** The engine cannot load some of the requested pages, and the request does not leave them out. */
export class DamagedPagesError extends Error {
  constructor(readonly pageIndexes: number[]) {
    super(
      `pageIndexes ${pageIndexes.join(', ')} cannot be loaded, and are not in omittedPageIndexes`,
    );
    this.name = 'DamagedPagesError';
  }
}
