import { useQuery } from '@tanstack/react-query';

import { createJobContext } from '@/lib/documents/context';
import type { OpenDocument } from '@/lib/documents/openDocument';

import { useLibrary } from './useLibrary';

/** Returns null until the check ends, and false for an unreadable file, which fails in its job. */
export function useHasCertificateSignature(source: OpenDocument | null): boolean | null {
  const library = useLibrary();
  const { data, isPending } = useQuery({
    queryKey: ['certificate-signature', source?.document.id],
    enabled: source !== null,
    // A cached query would retain this function, and through it the password.
    gcTime: 0,
    queryFn: async ({ signal }) => {
      const { detectCertificateSignature } =
        await import('@/lib/features/viewer/detectCertificateSignature');
      return source && detectCertificateSignature(createJobContext(library, { signal }), source);
    },
  });
  return isPending ? null : data === true;
}
