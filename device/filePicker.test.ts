import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const CANCELLED_RESULT = { canceled: true, assets: null };

test('pickPdf resolves with null when the picker is dismissed', async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);

  expect(await filePicker.pickPdf()).toBeNull();
});

test('pickPdf reports a missing size as null', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'content://drive/1', name: 'Lease.pdf' }] });

  expect(await filePicker.pickPdf()).toEqual({
    uri: 'content://drive/1',
    name: 'Lease.pdf',
    sizeBytes: null,
  });
});

test('pickImages resolves with no path when the picker is dismissed', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

  expect(await filePicker.pickImages(20)).toEqual([]);
});

test('pickImages reports a full disk as LowStorage', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('write failed: ENOSPC'));

  await expect(filePicker.pickImages(20)).rejects.toMatchObject({ code: 'LowStorage' });
});
