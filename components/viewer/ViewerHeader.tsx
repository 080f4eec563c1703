import type { ReactNode } from 'react';

import { ANNOTATION_STYLES } from '@/components/annotations/annotationStyles';
import type { AnnotationEditor } from '@/components/annotations/useAnnotationEditor';
import { getDocumentSubtitle } from '@/components/document/getDocumentSubtitle';
import { TransferSheet } from '@/components/export/TransferSheet';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useOpenDocument } from '@/context/documentSession';
import { useFileTransfer } from '@/hooks/useFileTransfer';

interface ViewerHeaderProps {
  editor: AnnotationEditor;
  /** Shown in the header while annotating. */
  annotationOptions: ReactNode;
  onOpenSearch: () => void;
}

export function ViewerHeader(props: ViewerHeaderProps): ReactNode {
  const { editor, annotationOptions, onOpenSearch } = props;
  const { document } = useOpenDocument();
  const transfer = useFileTransfer();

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
              onPress={() => transfer.shareFiles([document])}
            />
          </>
        }
      />
      <TransferSheet transfer={transfer} />
    </>
  );
}
