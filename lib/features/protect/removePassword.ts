import type { JobContext } from '@/lib/documents/context';
import { createDerivedDocument } from '@/lib/documents/createDerivedDocument';
import type { OpenDocument } from '@/lib/documents/openDocument';
import type { Document } from '@/lib/model/document';

export function removePassword(context: JobContext, source: OpenDocument): Promise<Document> {
  return createDerivedDocument(context, source, 'decrypt', null, { outputPassword: null });
}
