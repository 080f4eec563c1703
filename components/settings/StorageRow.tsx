import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useLibrary } from '@/hooks/useLibrary';
import { formatCount, formatFileSize } from '@/lib/text/format';

export function StorageRow(): ReactNode {
  const { repo } = useLibrary();
  const { data: usage, isError } = useQuery({
    queryKey: ['library', 'storageUsage'],
    queryFn: () => repo.documents.getStorageUsage(),
  });
  const placeholder = isError ? 'Not available' : undefined;
  return (
    <ListRow
      icon="database-outline"
      tone="sky"
      title={usage ? formatCount(usage.documentCount, 'document') : 'Documents'}
      value={usage ? formatFileSize(usage.sizeBytes) : placeholder}
    />
  );
}
