import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { JobSheet } from '@/components/job/JobSheet';
import { describeDiscard } from '@/components/scan/describeDiscard';
import { ScanActionSheets } from '@/components/scan/ScanActionSheets';
import { ScanOptions } from '@/components/scan/ScanOptions';
import { ScanPageGrid } from '@/components/scan/ScanPageGrid';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { StateView } from '@/components/ui/StateView';
import { ToolFrame } from '@/components/ui/ToolFrame';
import { useScanActions } from '@/hooks/useScanActions';
import { useScanCreation } from '@/hooks/useScanCreation';
import { useScanSession } from '@/hooks/useScanSession';
import { useServices } from '@/hooks/useServices';
import { useUnsavedWorkGuard } from '@/hooks/useUnsavedWorkGuard';
import { createPageCapError } from '@/lib/features/scan/scanPage';
import { MAX_SCAN_PAGE_COUNT } from '@/lib/model/limits';
import { getScanStore } from '@/stores/scanSession';
import { hideToast, showErrorToast } from '@/stores/toast';

export default function ScanReviewScreen(): ReactNode {
  const { session, discardSession, endEmptySession } = useScanSession();
  const pages = session?.pages ?? [];
  const actions = useScanActions();
  const guard = useUnsavedWorkGuard(pages.length > 0);
  const { job, createPdf } = useScanCreation(guard);
  const [isAdding, setIsAdding] = useState(false);

  const store = getScanStore(useServices());
  useFocusEffect(
    useCallback(() => {
      if (!store.getState().session) router.dismissTo('/');
    }, [store]),
  );

  useEffect(() => endEmptySession, [endEmptySession]);

  function openAddMenu(): void {
    if (pages.length >= MAX_SCAN_PAGE_COUNT) showErrorToast(createPageCapError(pages.length + 1));
    else setIsAdding(true);
  }

  const hint = pages.length > 1 ? ' · Hold to move' : '';
  return (
    <ToolFrame
      title="Review scan"
      subtitle={session ? `${pages.length} of ${MAX_SCAN_PAGE_COUNT} pages${hint}` : undefined}
      icon="line-scan"
      isFullBleed
      actions={<IconButton icon="plus" label="Add pages" onPress={openAddMenu} />}
      footer={
        session &&
        pages.length > 0 && (
          <>
            <ScanOptions session={session} />
            <Button label="Create PDF" icon="check" onPress={() => createPdf(session)} />
          </>
        )
      }
    >
      {pages.length > 0 && (
        <ScanPageGrid
          pages={pages}
          actions={actions}
          isBusy={job.isRunning || actions.job.isRunning}
        />
      )}
      {session?.pages.length === 0 && (
        <StateView
          icon="line-scan"
          tone="blue"
          title="No pages left"
          message="Scan a page or add a photo to carry on."
        >
          <Button label="Scan pages" icon="line-scan" onPress={() => actions.scanPages()} />
          <Button label="Add photos" variant="secondary" onPress={() => actions.importImages()} />
        </StateView>
      )}
      <MenuSheet
        isVisible={isAdding}
        title="Add pages"
        subtitle={`Room for ${MAX_SCAN_PAGE_COUNT - pages.length} more`}
        onClose={() => setIsAdding(false)}
        items={[
          { label: 'Scan pages', icon: 'line-scan', onPress: actions.scanPages },
          { label: 'Add photos', icon: 'image-plus-outline', onPress: actions.importImages },
        ]}
      />
      <ScanActionSheets actions={actions} />
      <JobSheet job={job} title="Creating PDF" icon="line-scan" tone="blue" />
      <DiscardSheet
        guard={guard}
        title="Discard this scan?"
        message={describeDiscard(pages.length)}
        onDiscard={() => {
          hideToast();
          discardSession();
        }}
      />
    </ToolFrame>
  );
}
