import { TurboModuleRegistry } from 'react-native';
import documentScanner from 'react-native-document-scanner-plugin';

import { scanner } from './scanner';

jest.mock('react-native', () => ({ TurboModuleRegistry: { get: jest.fn() } }));
jest.mock('react-native-document-scanner-plugin', () => ({
  __esModule: true,
  default: { scanDocument: jest.fn() },
}));

beforeEach(() => TurboModuleRegistry.get.mockReturnValue({}));

test('scan returns the paths of the scanned images', async () => {
  documentScanner.scanDocument.mockResolvedValue({
    status: 'success',
    scannedImages: ['file:///cache/a%20b.jpg'],
  });

  expect(await scanner.scan(20)).toEqual({ imagePaths: ['/cache/a b.jpg'] });
});

test.each([{ status: 'cancel' }, { status: 'success', scannedImages: [] }])(
  'scan reports %j as cancelled',
  async (response) => {
    documentScanner.scanDocument.mockResolvedValue(response);

    expect(await scanner.scan(20)).toBe('cancelled');
  },
);

test('scan reports a rejection as unavailable', async () => {
  documentScanner.scanDocument.mockRejectedValue({ code: 'document scan error' });

  expect(await scanner.scan(20)).toBe('unavailable');
});

test('scan reports a missing native module as unavailable', async () => {
  TurboModuleRegistry.get.mockReturnValue(null);

  expect(await scanner.scan(20)).toBe('unavailable');
});
