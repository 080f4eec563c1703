import type { JobContext } from '@/lib/documents/context';
import { createDerivedDocument } from '@/lib/documents/createDerivedDocument';
import type { OpenDocument } from '@/lib/documents/openDocument';
import type { Document } from '@/lib/model/document';
import { AppError } from '@/lib/model/errors';

import { passwordSchema } from './passwordSchema';

/** Creates an AES-256 copy that opens with `password` only, whatever password `source` has. */
export async function encryptDocument(
  context: JobContext,
  source: OpenDocument,
  password: string,
): Promise<Document> {
  if (!passwordSchema.safeParse(password).success) {
    throw new AppError('UnsupportedPassword', 'password does not satisfy passwordSchema');
  }
  return createDerivedDocument(context, source, 'encrypt', null, { outputPassword: password });
}
