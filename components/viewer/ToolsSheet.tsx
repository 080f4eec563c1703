import type { ReactNode } from 'react';

import { DocumentThumbnail } from '@/components/library/DocumentThumbnail';
import { ToolGrid } from '@/components/tools/ToolGrid';
import { listTools } from '@/components/tools/toolRegistry';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useOpenDocument } from '@/context/documentSession';
import { useDocumentNavigation } from '@/hooks/useDocumentNavigation';
import { useServices } from '@/hooks/useServices';
import { copyPageText } from '@/lib/features/viewer/copyPageText';
import { showErrorToast, showToast } from '@/stores/toast';

interface ToolsSheetProps {
  isVisible: boolean;
  pageIndex: number;
  onClose: () => void;
}

export function ToolsSheet({ isVisible, pageIndex, onClose }: ToolsSheetProps): ReactNode {
  const services = useServices();
  const source = useOpenDocument();
  const { document } = source;
  const { openTool } = useDocumentNavigation();

  function reportCopyResult(hasText: boolean): void {
    if (hasText) return showToast(`Text of page ${pageIndex + 1} copied`);
    showToast('This page has no text to copy', {
      label: 'Run OCR',
      onPress: () => openTool(document.id, 'ocr'),
    });
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      leading={<DocumentThumbnail document={document} size="small" />}
      title={document.title}
      subtitle="Each tool makes a new copy"
    >
      <ToolGrid
        tools={listTools(document)}
        onSelect={(toolId) => {
          onClose();
          openTool(document.id, toolId);
        }}
      />
      <Button
        label="Copy page text"
        icon="content-copy"
        variant="secondary"
        onPress={() => {
          onClose();
          copyPageText(services, source, pageIndex).then(reportCopyResult, showErrorToast);
        }}
      />
    </Sheet>
  );
}
