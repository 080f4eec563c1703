import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { useServices } from '@/hooks/useServices';

interface FileImageProps extends Omit<ImageProps, 'source' | 'cachePolicy'> {
  /** A `FileStore` path. */
  path: string;
}

/** Never uses the disk cache, where a page would outlive its document or its password. */
export function FileImage({ path, contentFit = 'contain', ...props }: FileImageProps): ReactNode {
  const { fileStore } = useServices();
  return (
    <Image
      {...props}
      source={{ uri: fileStore.getDisplayUri(path) }}
      contentFit={contentFit}
      cachePolicy="memory"
    />
  );
}
