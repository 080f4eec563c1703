import type { NodeServices } from '@/dev/node/services';
import { createJobContext, type JobContext } from '@/lib/documents/context';
import { openDocument } from '@/lib/documents/openDocument';
import { openLibrary } from '@/lib/documents/openLibrary';
import { importPdf } from '@/lib/features/import/importPdf';

import { createTextPdf } from './pdfFixtures';
import { createExternalFile, createTestServices } from './testServices';

export interface TestContext extends JobContext {
  readonly services: NodeServices;
}

interface ImportOptions {
  title?: string;
  password?: string | null;
}

type TextPdfOptions = Parameters<typeof createTextPdf>[0] & Pick<ImportOptions, 'title'>;

/** A job context on an empty library, which is deleted after the current test. */
export async function createTestContext(): Promise<TestContext> {
  const services = await createTestServices();
  return { ...createJobContext(await openLibrary(services)), services };
}

export function importFixture(
  context: TestContext,
  bytes: Uint8Array,
  { title = 'Fixture', password = null }: ImportOptions = {},
) {
  const file = createExternalFile(context.services, bytes, `${title}.pdf`);
  return importPdf(context, file, async ({ wasIncorrect }) => (wasIncorrect ? null : password));
}

/** Imports `bytes` and opens the document, as the source of a tool. */
export async function openFixture(
  context: TestContext,
  bytes: Uint8Array,
  options: ImportOptions = {},
) {
  const document = await importFixture(context, bytes, options);
  return openDocument(context, document, options.password ?? null);
}

export async function importTextPdf(context: TestContext, options?: TextPdfOptions) {
  return importFixture(context, await createTextPdf(options), options);
}

export async function openTextPdf(context: TestContext, options?: TextPdfOptions) {
  return openFixture(context, await createTextPdf(options), options);
}

/** Returns the titles in the library, newest first. */
export async function listTitles({ repo }: TestContext) {
  return (await repo.documents.listDocuments()).map(({ title }) => title);
}
