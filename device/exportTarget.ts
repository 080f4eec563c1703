import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { copyFile, createDocument, unlink } from 'react-native-saf-x';

import { startPage, type JobControl } from '@/lib/model/job';
import { MAX_SHARED_FILE_COUNT } from '@/lib/services/exportLimits';
import type { ExportMimeType, ExportTarget, SaveOutcome } from '@/lib/services/exportTarget';
import { nativeFileExchange } from '@/modules/pdf-engine/nativeFileExchange';

import { convertPathToUri } from './fileUri';
import { getNativeErrorCode, throwNativeError } from './nativeErrors';

function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function copyIntoDocument(path: string, documentUri: string): Promise<unknown> {
  return copyFile(convertPathToUri(path), documentUri, { replaceIfDestinationExists: true });
}

async function saveFile(path: string, mimeType: ExportMimeType): Promise<SaveOutcome> {
  // The content is copied afterwards: as an argument, it would cross the bridge as one string.
  const destination = await createDocument('', { initialName: getFileName(path), mimeType });
  if (!destination) return 'cancelled';
  try {
    await copyIntoDocument(path, destination.uri);
    return 'saved';
  } catch (error) {
    await unlink(destination.uri);
    throw error;
  }
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (getNativeErrorCode(error) === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

async function saveFiles(
  paths: string[],
  directoryName: string,
  control?: JobControl,
): Promise<SaveOutcome> {
  const parentDirectory = await pickDirectory();
  if (!parentDirectory) return 'cancelled';
  // The document provider always creates a new directory, and adds a suffix to a name in use.
  const directory = parentDirectory.createDirectory(directoryName);
  try {
    // `File.copy` would query the provider for every file already in the directory, on each call.
    for (const [index, path] of paths.entries()) {
      if (control) await startPage(control, index, paths.length, 'writing');
      const mimeType = path.endsWith('.png') ? 'image/png' : 'image/jpeg';
      await copyIntoDocument(path, directory.createFile(getFileName(path), mimeType).uri);
    }
    return 'saved';
  } catch (error) {
    directory.delete();
    throw error;
  }
}

async function shareFiles(paths: string[], mimeType: ExportMimeType): Promise<void> {
  const uris = paths.map(convertPathToUri);
  const [firstUri] = uris;
  if (firstUri === undefined || uris.length > MAX_SHARED_FILE_COUNT) {
    throw new RangeError(`paths has ${uris.length} entries, outside 1..${MAX_SHARED_FILE_COUNT}`);
  }
  if (uris.length === 1) return shareAsync(firstUri, { mimeType });
  const contentUris = uris.map((uri) => new File(uri).contentUri);
  return nativeFileExchange.shareFiles(contentUris, mimeType);
}

function throwExportError(error: unknown): never {
  return throwNativeError(error, 'ExportFailed');
}

export const exportTarget: ExportTarget = {
  saveFile: (path, mimeType) => saveFile(path, mimeType).catch(throwExportError),
  saveFiles: (paths, directoryName, control) =>
    saveFiles(paths, directoryName, control).catch(throwExportError),
  shareFiles: (paths, mimeType) => shareFiles(paths, mimeType).catch(throwExportError),
};
