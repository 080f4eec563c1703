import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { copyFile, createDocument, unlink } from 'react-native-saf-x';

import { AppError } from '@/lib/model/errors';
import { nativeFileExchange } from '@/modules/pdf-engine/nativeFileExchange';

import { exportTarget } from './exportTarget';

jest.mock('expo', () => ({ requireNativeModule: () => ({ shareFiles: jest.fn() }) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-saf-x', () => ({
  copyFile: jest.fn(),
  createDocument: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: function File(uri) {
    return {
      contentUri: uri.replace('file://', 'content://provider'),
    };
  },
}));

beforeEach(() => jest.resetAllMocks());

/** Returns the entries of a picked directory, which accepts `maxFileCount` files. */
function pickDirectory(maxFileCount) {
  const entries = {};
  Directory.pickDirectoryAsync.mockResolvedValue({
    createDirectory(directoryName) {
      const files = (entries[directoryName] = []);
      copyFile.mockImplementation(async (sourceUri, documentUri) => {
        files.find(({ name }) => documentUri === `content://${name}`).sourceUri = sourceUri;
      });
      return {
        createFile(name, mimeType) {
          if (files.push({ name, mimeType }) > maxFileCount) throw new Error('Cannot create file');
          return { uri: `content://${name}` };
        },
        delete: () => delete entries[directoryName],
      };
    },
  });
  return entries;
}

test('saveFile reports a dismissed dialog as cancelled', async () => {
  createDocument.mockResolvedValue(null);

  expect(await exportTarget.saveFile('/cache/Lease.pdf', 'application/pdf')).toBe('cancelled');
});

test('saveFile deletes the empty document after a failed copy', async () => {
  const documentUris = new Set(['content://documents/1']);
  createDocument.mockResolvedValue({ uri: 'content://documents/1' });
  copyFile.mockRejectedValue(new Error('Permission denied'));
  unlink.mockImplementation(async (uri) => documentUris.delete(uri));

  const result = exportTarget.saveFile('/cache/Lease.pdf', 'application/pdf');

  await expect(result).rejects.toMatchObject({ code: 'ExportFailed' });
  expect(documentUris.size).toBe(0);
});

test('saveFiles reports a dismissed picker as cancelled', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });

  expect(await exportTarget.saveFiles(['/1.jpg'], 'Lease')).toBe('cancelled');
});

test('saveFiles copies every file into a new subdirectory', async () => {
  const entries = pickDirectory(2);

  await exportTarget.saveFiles(['/page 1.jpg', '/page 2.jpg'], 'Lease');

  expect(entries.Lease).toMatchObject([
    { name: 'page 1.jpg', sourceUri: 'file:///page%201.jpg' },
    { name: 'page 2.jpg', sourceUri: 'file:///page%202.jpg' },
  ]);
});

test.each([
  ['/page 1.jpg', 'image/jpeg'],
  ['/page 1.png', 'image/png'],
])('saveFiles creates %s with the type %s', async (path, expectedMimeType) => {
  const entries = pickDirectory(1);

  await exportTarget.saveFiles([path], 'Lease');

  expect(entries.Lease[0].mimeType).toBe(expectedMimeType);
});

test('saveFiles deletes the subdirectory after a failed copy', async () => {
  const entries = pickDirectory(1);

  const result = exportTarget.saveFiles(['/1.jpg', '/2.jpg'], 'Lease');

  await expect(result).rejects.toMatchObject({ code: 'ExportFailed' });
  expect(entries).toEqual({});
});

test('saveFiles deletes the subdirectory when it is cancelled between two files', async () => {
  const entries = pickDirectory(2);
  const yieldControl = jest
    .fn()
    .mockResolvedValueOnce(undefined)
    .mockRejectedValueOnce(new AppError('Cancelled', 'The job was cancelled'));

  const result = exportTarget.saveFiles(['/1.jpg', '/2.jpg'], 'Lease', {
    yieldControl,
    reportProgress() {},
  });

  await expect(result).rejects.toMatchObject({ code: 'Cancelled' });
  expect(entries).toEqual({});
});

test('shareFiles maps a failure of the share sheet', async () => {
  shareAsync.mockRejectedValue(new Error('Another share request is being processed now.'));

  await expect(exportTarget.shareFiles(['/a.pdf'], 'application/pdf')).rejects.toMatchObject({
    code: 'ExportFailed',
  });
});

test('shareFiles sends several files as provider URIs', async () => {
  let sharedUris;
  nativeFileExchange.shareFiles.mockImplementation(async (uris) => (sharedUris = uris));

  await exportTarget.shareFiles(['/1.jpg', '/2.jpg'], 'image/jpeg');

  expect(sharedUris).toEqual(['content://provider/1.jpg', 'content://provider/2.jpg']);
});

test('shareFiles rejects more files than an intent holds', async () => {
  const paths = Array.from({ length: 501 }, (_, index) => `/${index}.jpg`);

  await expect(exportTarget.shareFiles(paths, 'image/jpeg')).rejects.toMatchObject({
    code: 'ExportFailed',
  });
});
