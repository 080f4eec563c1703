import { OpenLibraryContext, useRequiredContext } from '@/context/contexts';
import type { LibraryContext } from '@/lib/documents/context';

export function useLibrary(): LibraryContext {
  return useRequiredContext(OpenLibraryContext, 'OpenLibraryContext');
}
