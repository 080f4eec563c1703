import { createLimitedFileStore } from '@/dev/common/limitedFileStore';
import { createMemoryFileStore } from '@/dev/common/memoryFileStore';
import { createExternalFile, createTestServices } from '@/tests/support/testServices';

const BYTES = Uint8Array.of(1, 2, 3, 4, 5);

async function createNodeStore() {
  const services = await createTestServices();
  return { fileStore: services.fileStore, externalFile: createExternalFile(services, BYTES) };
}

async function createBrowserStore() {
  const uri = URL.createObjectURL(new Blob([BYTES]));
  return {
    fileStore: createLimitedFileStore(createMemoryFileStore()),
    externalFile: { uri, name: 'Fixture.pdf', sizeBytes: BYTES.length },
  };
}

describe.each([
  ['Node', createNodeStore],
  ['browser', createBrowserStore],
])('the %s FileStore', (_name, createStore) => {
  let fileStore, externalFile, directory, path, otherPath;

  beforeEach(async () => {
    ({ fileStore, externalFile } = await createStore());
    directory = `${fileStore.libraryDirectory}/outer/inner`;
    [path, otherPath] = [`${directory}/100% письмо.pdf`, `${directory}/other.pdf`];
    fileStore.createDirectory(directory);
    fileStore.writeFile(path, BYTES);
  });

  test('reads what was written', async () => {
    expect(await fileStore.readFile(path)).toEqual(BYTES);
    expect(fileStore.getFileSize(path)).toBe(BYTES.length);
  });

  test('does not write into a missing directory', () => {
    expect(() => fileStore.writeFile(`${directory}/missing/file`, BYTES)).toThrow();
  });

  test('does not count a directory as a file', () => {
    expect(fileStore.hasFile(directory)).toBe(false);
  });

  test('keeps the content of a directory that is created again', () => {
    fileStore.createDirectory(directory);

    expect(fileStore.listDirectory(directory)).toEqual(['100% письмо.pdf']);
  });

  test('lists direct children only', () => {
    expect(fileStore.listDirectory(fileStore.libraryDirectory)).toEqual(['outer']);
  });

  test('lists nothing in a missing directory', () => {
    expect(fileStore.listDirectory(`${directory}/missing`)).toEqual([]);
  });

  describe.each(['deletePath', 'deletePathAsync'])('%s', (methodName) => {
    test('deletes a directory tree, but not a sibling with the same name prefix', async () => {
      fileStore.writeFile(`${directory}.pdf`, BYTES);

      await fileStore[methodName](directory);

      expect([path, `${directory}.pdf`].map(fileStore.hasFile)).toEqual([false, true]);
    });

    test('accepts a missing path', async () => {
      expect(await fileStore[methodName](otherPath)).toBeUndefined();
    });
  });

  test.each([
    ['copyFile', true],
    ['moveFile', false],
  ])('%s creates the destination', async (method, isSourceKept) => {
    await fileStore[method](path, otherPath);

    expect(await fileStore.readFile(otherPath)).toEqual(BYTES);
    expect(fileStore.hasFile(path)).toBe(isSourceKept);
  });

  test.each(['copyFile', 'moveFile'])('%s does not replace a file', async (method) => {
    fileStore.writeFile(otherPath, Uint8Array.of(9));

    await expect(fileStore[method](path, otherPath)).rejects.toThrow();

    expect(await fileStore.readFile(otherPath)).toEqual(Uint8Array.of(9));
  });

  test('copies an external file', async () => {
    await fileStore.copyExternalFile(externalFile, otherPath);

    expect(await fileStore.readFile(otherPath)).toEqual(BYTES);
  });

  test('rejects an unreadable external file with Corrupt', async () => {
    const missingFile = { ...externalFile, uri: `${externalFile.uri}-missing` };

    await expect(fileStore.copyExternalFile(missingFile, otherPath)).rejects.toMatchObject({
      code: 'Corrupt',
    });
  });

  test('returns a short block at the end of a file', () => {
    const reader = fileStore.openReader(path);

    expect(reader.readBytes(3, 10)).toEqual(Uint8Array.of(4, 5));
    reader.close();
  });

  test('replaces a file with the chunks of a writer that reuses its buffer', async () => {
    const writer = fileStore.openWriter(path);
    const buffer = new Uint8Array(1);

    [7, 8].forEach((value) => writer.writeBytes(buffer.fill(value)));
    writer.close();

    expect(await fileStore.readFile(path)).toEqual(Uint8Array.of(7, 8));
  });

  test('throws LowStorage on a full disk', () => {
    fileStore.setFreeBytes(BYTES.length - 1);

    expect(() => fileStore.writeFile(otherPath, BYTES)).toThrow(
      expect.objectContaining({ code: 'LowStorage' }),
    );
  });
});
