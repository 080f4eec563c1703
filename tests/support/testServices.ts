import { mkdtempSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { describeExternalFile } from '@/dev/node/fileStore';
import { createNodeServices, type NodeServices } from '@/dev/node/services';

import { registerCleanup } from './cleanup';

/** The services of a fresh install, which are disposed of after the current test. */
export async function createTestServices() {
  const services = await createNodeServices();
  registerCleanup(services.dispose);
  return services;
}

/** Writes a file outside the library and the cache, and returns its path. */
export function writeTestFile(services: NodeServices, bytes: Uint8Array, name = 'Fixture.pdf') {
  const path = join(mkdtempSync(join(services.rootDirectory, 'external-')), name);
  writeFileSync(path, bytes);
  return path;
}

/** Writes a file that another app owns, for a picker or an intent. */
export function createExternalFile(services: NodeServices, bytes: Uint8Array, name?: string) {
  return describeExternalFile(writeTestFile(services, bytes, name));
}
