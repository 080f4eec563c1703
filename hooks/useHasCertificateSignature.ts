import { useIsFetching, useQuery } from '@tanstack/react-query';

import { createJobContext } from '@/lib/documents/context';
import type { OpenDocument } from '@/lib/documents/openDocument';

import { useLibrary } from './useLibrary';

const QUERY_NAME = 'certificate-signature';

/** Returns null until the check ends, and false for an unreadable file, which fails in its job. */
export function useHasCertificateSignature(source: OpenDocument): boolean | null {
  const library = useLibrary();
  const { data, isPending } = useQuery({
    queryKey: [QUERY_NAME, source.document.id],
    queryFn: async ({ signal }) => {
      const { detectCertificateSignature } =
        await import('@/lib/features/viewer/detectCertificateSignature');
      return detectCertificateSignature(createJobContext(library, { signal }), source);
    },
  });
  return isPending ? null : data === true;
}

/** Returns true while the check of any document runs. */
export function useIsCheckingCertificateSignature(): boolean {
  return useIsFetching({ queryKey: [QUERY_NAME] }) > 0;
}
