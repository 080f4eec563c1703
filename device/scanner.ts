import { TurboModuleRegistry } from 'react-native';

import type { Scanner } from '@/lib/services/scanner';

import { convertUriToPath } from './fileUri';

export const scanner: Scanner = {
  async scan(maxPages) {
    // Without its native module the package throws on import, and Metro reports that as fatal.
    if (!TurboModuleRegistry.get('DocumentScanner')) return 'unavailable';
    const { default: documentScanner } = await import('react-native-document-scanner-plugin');
    // Every failure has the same code: no Play services, too little RAM, or a pending download.
    const response = await documentScanner
      .scanDocument({ maxNumDocuments: maxPages })
      .catch(() => null);
    if (!response) return 'unavailable';
    const imagePaths = (response.scannedImages ?? []).map(convertUriToPath);
    return imagePaths.length > 0 ? { imagePaths } : 'cancelled';
  },
};
