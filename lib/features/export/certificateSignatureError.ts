/** The export would invalidate a certificate signature, and the request does not allow that. */
export class CertificateSignatureError extends Error {
  constructor() {
    super('The source has a certificate signature, and mayInvalidateSignature is not set');
    this.name = 'CertificateSignatureError';
  }
}
