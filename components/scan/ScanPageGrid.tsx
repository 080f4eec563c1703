import { useEffect, useRef, useState, type ReactNode } from 'react';

import { MovePagesSheet } from '@/components/page-grid/MovePagesSheet';
import { PageGrid } from '@/components/page-grid/PageGrid';
import type { PageGridHandle } from '@/components/page-grid/types';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { usePageQualities } from '@/hooks/usePageQualities';
import type { ScanActions } from '@/hooks/useScanActions';
import { useScanSession } from '@/hooks/useScanSession';
import type { ScanPage } from '@/lib/features/scan/scanPage';
import { replacePage, restorePage } from '@/lib/features/scan/scanSession';
import { rotateClockwise } from '@/lib/model/geometry';
import { moveItems } from '@/lib/model/moveItems';
import { showToast } from '@/stores/toast';

import { describeQuality } from './describeQuality';
import { QualityBadge, QualityProblemBadge } from './QualityBadges';
import { ScanPageImage } from './ScanPageImage';

interface ScanPageGridProps {
  pages: ScanPage[];
  actions: ScanActions;
  /** Pauses the quality checks. */
  isBusy: boolean;
}

export function ScanPageGrid({ pages, actions, isBusy }: ScanPageGridProps): ReactNode {
  const { updateSession } = useScanSession();
  const qualityById = usePageQualities(pages, isBusy);
  const gridRef = useRef<PageGridHandle>(null);
  const [menuPage, setMenuPage] = useState<ScanPage | null>(null);
  const [movingPage, setMovingPage] = useState<ScanPage | null>(null);

  const seenIds = useRef(new Set<string>());
  useEffect(() => {
    const firstNewIndex = pages.findIndex(({ id }) => !seenIds.current.has(id));
    if (firstNewIndex >= 0) gridRef.current?.scrollToPage(firstNewIndex);
    for (const { id } of pages) seenIds.current.add(id);
  }, [pages]);

  function movePage(page: ScanPage, toIndex: number): void {
    updateSession((session) => ({ pages: moveItems(session.pages, [page], toIndex) }));
  }

  function rotatePage(pageId: string): void {
    updateSession((session) => ({
      pages: session.pages.map((page) =>
        page.id === pageId ? { ...page, rotation: rotateClockwise(page.rotation) } : page,
      ),
    }));
  }

  function deletePage(pageId: string, index: number): void {
    updateSession((session) => replacePage(session, pageId, []));
    showToast(`Page ${index + 1} deleted`, {
      label: 'Undo',
      onPress: () => updateSession((session) => restorePage(session, pageId, index)),
    });
  }

  return (
    <>
      <PageGrid
        ref={gridRef}
        pages={pages}
        onMove={movePage}
        getContent={(page, index) => ({
          renderImage: (box) => <ScanPageImage page={page} box={box} />,
          status: <QualityBadge quality={qualityById[page.id]} />,
          banner: <QualityProblemBadge quality={qualityById[page.id]} />,
          description: describeQuality(qualityById[page.id]),
          onPress: () => setMenuPage(page),
          onRotate: () => rotatePage(page.id),
          onDelete: () => deletePage(page.id, index),
        })}
      />
      {menuPage && (
        <MenuSheet
          isVisible
          title={`Page ${pages.indexOf(menuPage) + 1}`}
          subtitle={describeQuality(qualityById[menuPage.id])}
          leading={<ScanPageImage page={menuPage} box={{ widthDp: 44, heightDp: 56 }} />}
          onClose={() => setMenuPage(null)}
          items={[
            {
              label: 'Scan this page again',
              icon: 'line-scan',
              onPress: () => actions.scanPages(menuPage.id),
            },
            {
              label: 'Replace with a photo',
              icon: 'image-outline',
              onPress: () => actions.importImages(menuPage.id),
            },
            {
              label: 'Move to position',
              icon: 'swap-vertical',
              onPress: () => setMovingPage(menuPage),
            },
          ]}
        />
      )}
      {movingPage && (
        <MovePagesSheet
          movedCount={1}
          pageCount={pages.length}
          onClose={() => setMovingPage(null)}
          onMove={(toIndex) => {
            movePage(movingPage, toIndex);
            gridRef.current?.scrollToPage(toIndex);
          }}
        />
      )}
    </>
  );
}
