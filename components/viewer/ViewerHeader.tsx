import { type ReactNode, useState } from 'react';

import { ANNOTATION_STYLES } from '@/components/annotations/annotationStyles';
import type { AnnotationEditor } from '@/components/annotations/useAnnotationEditor';
import { getDocumentSubtitle } from '@/components/document/getDocumentSubtitle';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useOpenDocument } from '@/context/documentSession';
import { useDocumentNavigation } from '@/hooks/useDocumentNavigation';
import { useShareDocuments } from '@/hooks/useShareDocuments';

interface ViewerHeaderProps {
  editor: AnnotationEditor;
  /** Shown in the header while annotating. */
  annotationOptions: ReactNode;
  onOpenSearch: () => void;
}

export function ViewerHeader(props: ViewerHeaderProps): ReactNode {
  const { editor, annotationOptions, onOpenSearch } = props;
  const { document } = useOpenDocument();
  const { openTool } = useDocumentNavigation();
  const shareDocuments = useShareDocuments();
  const [isShareMenuVisible, setIsShareMenuVisible] = useState(false);
  const shareFile = (): void => shareDocuments([document]);

  if (editor.activeType) {
    const { label, hint } = ANNOTATION_STYLES[editor.activeType];
    return (
      <Header
        title={label}
        subtitle={hint}
        navigationButton={
          <IconButton
            icon="check"
            label="Done"
            color="primaryText"
            onPress={() => editor.selectType(null)}
          />
        }
        actions={annotationOptions}
      />
    );
  }

  return (
    <>
      <Header
        title={document.title}
        subtitle={getDocumentSubtitle(document)}
        actions={
          <>
            <IconButton icon="magnify" label="Search" onPress={onOpenSearch} />
            <IconButton
              icon="share-variant-outline"
              label="Share"
              onPress={
                editor.annotations.length > 0 ? () => setIsShareMenuVisible(true) : shareFile
              }
            />
          </>
        }
      />
      {/* Annotations are not in the file, so sharing it as it is would drop them unnoticed. */}
      <MenuSheet
        isVisible={isShareMenuVisible}
        onClose={() => setIsShareMenuVisible(false)}
        title="Share"
        subtitle={document.title}
        items={[
          {
            label: 'With annotations',
            description: 'Export a copy that includes them',
            icon: 'marker',
            onPress: () => openTool(document.id, 'export'),
          },
          {
            label: 'Without annotations',
            description: 'Send the file as it is',
            icon: 'file-outline',
            onPress: shareFile,
          },
        ]}
      />
    </>
  );
}
