import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FileImage } from '@/components/ui/FileImage';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';
import type { Document } from '@/lib/model/document';

interface DocumentThumbnailProps {
  document: Document;
  size?: 'small' | 'medium';
}

/** The first page; a lock for a protected document; a file icon when the image does not load. */
export function DocumentThumbnail({
  document,
  size = 'medium',
}: DocumentThumbnailProps): ReactNode {
  const { colors, tones } = useTheme();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const { thumbnailPath, isEncrypted } = document;

  if (thumbnailPath === null || thumbnailPath === failedPath) {
    return (
      <View style={[styles.frame, styles[size], { backgroundColor: tones.slate.tint }]}>
        <Icon
          name={isEncrypted ? 'lock-outline' : 'file-document-outline'}
          size={size === 'small' ? 20 : 24}
          color={colors.textSecondary}
        />
      </View>
    );
  }
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        styles[size],
        styles.paper,
        { backgroundColor: colors.paper, borderColor: colors.border },
      ]}
    >
      <FileImage
        path={thumbnailPath}
        recyclingKey={thumbnailPath}
        contentFit="cover"
        contentPosition="top"
        onError={() => setFailedPath(thumbnailPath)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: 6, overflow: 'hidden' },
  paper: { borderWidth: 1 },
  small: { width: 38, height: 50 },
  medium: { width: 54, height: 72 },
});
