import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { FilePicker } from '@/lib/services/filePicker';

import { convertUriToPath } from './fileUri';
import { throwNativeError } from './nativeErrors';

function throwPickerError(error: unknown): never {
  return throwNativeError(error, 'Corrupt');
}

export const filePicker: FilePicker = {
  async pickPdf() {
    // The library's own copy would run on the main thread, before any size check.
    const options = { type: 'application/pdf', copyToCacheDirectory: false };
    const { assets } = await getDocumentAsync(options).catch(throwPickerError);
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? null } : null;
  },

  async pickImages(maxCount) {
    // A selectionLimit of 0 means no limit.
    if (maxCount < 1) throw new RangeError(`maxCount ${maxCount} is below 1`);
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      // Quality 1 copies the bytes. A lower one re-encodes them, and still keeps the GPS tags.
      quality: 1,
    }).catch(throwPickerError);
    return (assets ?? []).map((asset) => convertUriToPath(asset.uri));
  },
};
