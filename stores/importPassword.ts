/** Long enough for the Viewer to mount after an import. */
const RETENTION_MS = 5000;

const passwordByDocumentId = new Map<string, string>();

/** Passes the password typed for an import to the Viewer that opens next, so that it asks once. */
export function offerImportPassword(documentId: string, password: string): void {
  passwordByDocumentId.set(documentId, password);
  setTimeout(() => passwordByDocumentId.delete(documentId), RETENTION_MS);
}

/** Returns the offered password once, and null after that. */
export function takeImportPassword(documentId: string): string | null {
  const password = passwordByDocumentId.get(documentId) ?? null;
  passwordByDocumentId.delete(documentId);
  return password;
}
