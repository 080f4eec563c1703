import type { Annotation } from '@/lib/model/annotation';
import type { Document } from '@/lib/model/document';
import { startStage } from '@/lib/model/job';

import { assertFreeStorage } from './assertFreeStorage';
import type { JobContext } from './context';
import { decryptSource } from './decryptSource';
import { hasSearchableText } from './hasSearchableText';
import { assertFileExists, type OpenDocument } from './openDocument';
import type { OpenPdfFile } from './openPdfFile';
import { encryptOutput, withVerifiedOutput, type OutputFile } from './outputFile';
import { storeDocument, type NewDocument } from './storeDocument';
import { withTemporaryDirectory } from './temporaryFiles';
import { createCopyTitle, type DerivedOperation } from './titles';
import { writeEditedCopy, type EditPdf, type EditResult } from './writeEditedCopy';

export interface DerivationOptions {
  /** Defaults to the first password among the sources. Null leaves the copy unprotected. */
  outputPassword?: string | null;
  /** The title before the operation's suffix. Defaults to the source's. */
  title?: string;
  /** Defaults to the source's annotations. */
  annotations?: Annotation[];
  /** Other documents whose pages the edit adds. */
  mergedSources?: OpenDocument[];
  /** Inspects the output before it is encrypted. A rejection discards it. */
  verifyOutput?: (output: OpenPdfFile) => Promise<void>;
}

/** These neither add nor remove page text, so the copy is searchable exactly when the source is. */
const TEXT_PRESERVING_OPERATIONS: DerivedOperation[] = [
  'sign',
  'watermark',
  'encrypt',
  'decrypt',
  'compress',
];

function assertSourcesAvailable({ services }: JobContext, documents: Document[]): void {
  for (const document of documents) assertFileExists(services.fileStore, document);
  assertFreeStorage(
    services.fileStore,
    documents.reduce((sizeBytes, document) => sizeBytes + document.sizeBytes, 0),
    { needsDecryption: documents.some((document) => document.isEncrypted) },
  );
}

async function listAncestorIds({ repo }: JobContext, sources: Document[]): Promise<string[]> {
  const ancestors = await Promise.all(sources.map(({ id }) => repo.documents.listAncestors(id)));
  return [...sources, ...ancestors.flat()].map(({ id }) => id);
}

/** The copy stays encrypted as it is, unless the password is to change. */
async function writeUneditedCopy(
  context: JobContext,
  source: OpenDocument,
  directory: string,
  isPasswordChanged: boolean,
): Promise<OutputFile> {
  const { password, pageCount } = source;
  if (password !== null && isPasswordChanged) {
    return { path: await decryptSource(context, source, directory), password: null, pageCount };
  }
  const path = `${directory}/copy.pdf`;
  await context.services.fileStore.copyFile(source.path, path);
  return { path, password, pageCount };
}

/**
 * The pipeline of every tool: writes an edited copy of `source` and adds it to the library.
 * `editPdf` is null for a tool that leaves the content as it is.
 */
export async function createDerivedDocument(
  context: JobContext,
  source: OpenDocument,
  operation: DerivedOperation,
  editPdf: EditPdf | null,
  options: DerivationOptions = {},
): Promise<Document> {
  const openSources = [source, ...(options.mergedSources ?? [])];
  const sources = openSources.map(({ document }) => document);
  const sourcePassword = openSources.find(({ password }) => password !== null)?.password ?? null;
  const { outputPassword = sourcePassword, title = source.document.title } = options;

  await startStage(context, 'preparing');
  assertSourcesAvailable(context, sources);
  // Read first: the source's rows may be deleted while the job runs.
  const annotations =
    options.annotations ?? (await context.repo.annotations.listAnnotations(source.document.id));
  const ancestorIds = await listAncestorIds(context, sources);

  return withTemporaryDirectory(context.services, async (directory) => {
    const output: OutputFile & EditResult = editPdf
      ? await writeEditedCopy(context, source, editPdf, `${directory}/edited.pdf`)
      : await writeUneditedCopy(context, source, directory, options.outputPassword !== undefined);

    return withVerifiedOutput(context, output, async (outputFile) => {
      await options.verifyOutput?.(outputFile);
      const newDocument: NewDocument = {
        file: outputFile,
        title: createCopyTitle(title, operation),
        operation,
        isSearchable: TEXT_PRESERVING_OPERATIONS.includes(operation)
          ? source.document.isSearchable
          : await hasSearchableText(context, outputFile),
        sources,
        ancestorIds,
        annotations,
        ocrResults: output.ocrResults,
      };
      if (outputPassword === null || output.password !== null)
        return storeDocument(context, newDocument);

      const encryptedOutput = await encryptOutput(
        context,
        output,
        `${directory}/encrypted.pdf`,
        outputPassword,
      );
      return withVerifiedOutput(context, encryptedOutput, (file) =>
        storeDocument(context, { ...newDocument, file }),
      );
    });
  });
}
