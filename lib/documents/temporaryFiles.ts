import type { Services } from '@/lib/services/services';

const APP_DIRECTORY_NAME = 'sheaf';

/** The pickers, the image library and the scanner leave copies of users' files in these. */
const THIRD_PARTY_DIRECTORY_NAMES = [
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
  'mlkit_docscan_ui_client',
];

function getCachePath({ fileStore }: Services, name: string): string {
  return `${fileStore.cacheDirectory}/${APP_DIRECTORY_NAME}/${name}`;
}

export function createUniqueDirectory(services: Services, parentDirectory: string): string {
  const directory = `${parentDirectory}/${services.createUuid()}`;
  services.fileStore.createDirectory(directory);
  return directory;
}

/** Passes a new directory to `callback`, and deletes it afterwards, whatever happened. */
export async function withTemporaryDirectory<Result>(
  services: Services,
  callback: (directory: string) => Promise<Result>,
  parentDirectory = getCachePath(services, 'jobs'),
): Promise<Result> {
  const directory = createUniqueDirectory(services, parentDirectory);
  try {
    return await callback(directory);
  } finally {
    await services.fileStore.deletePathAsync(directory);
  }
}

/** Creates a directory for rendered pages or shared copies. It is deleted with the document. */
export function createDocumentCacheDirectory(services: Services, documentId: string): string {
  return createUniqueDirectory(services, getCachePath(services, documentId));
}

export function deleteDocumentCache(services: Services, documentId: string): Promise<void> {
  return services.fileStore.deletePathAsync(getCachePath(services, documentId));
}

export async function deleteTemporaryFiles({ fileStore }: Services): Promise<void> {
  for (const name of [APP_DIRECTORY_NAME, ...THIRD_PARTY_DIRECTORY_NAMES]) {
    await fileStore.deletePathAsync(`${fileStore.cacheDirectory}/${name}`);
  }
}
