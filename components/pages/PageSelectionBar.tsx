import { useState, type ReactNode } from 'react';

import { MovePagesSheet } from '@/components/page-grid/MovePagesSheet';
import { Footer } from '@/components/ui/Footer';
import { ToolbarButton } from '@/components/ui/ToolbarButton';
import type { PageList } from '@/hooks/usePageList';

interface PageSelectionBarProps {
  list: PageList;
  onMoved(toIndex: number): void;
  onExtract(): void;
}

export function PageSelectionBar({ list, onMoved, onExtract }: PageSelectionBarProps): ReactNode {
  const [isMoving, setIsMoving] = useState(false);
  const { pages, selectedPages } = list;
  return (
    <Footer isToolbar>
      <ToolbarButton
        icon="rotate-right"
        label="Rotate"
        onPress={() => list.rotatePages(selectedPages)}
      />
      <ToolbarButton icon="swap-vertical" label="Move to" onPress={() => setIsMoving(true)} />
      <ToolbarButton icon="file-export-outline" label="Extract" onPress={onExtract} />
      <ToolbarButton
        icon="trash-can-outline"
        label="Delete"
        onPress={() => list.deletePages(selectedPages)}
      />
      {isMoving && (
        <MovePagesSheet
          movedCount={selectedPages.length}
          pageCount={pages.length}
          onClose={() => setIsMoving(false)}
          onMove={(toIndex) => {
            list.movePages(selectedPages, toIndex);
            list.selectPages([]);
            onMoved(toIndex);
          }}
        />
      )}
    </Footer>
  );
}
