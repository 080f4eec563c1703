import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { JobSheet } from '@/components/job/JobSheet';
import { PageSurface } from '@/components/page-surface/PageSurface';
import type { PageSurfaceHandle } from '@/components/page-surface/types';
import { TOOLS } from '@/components/tools/toolRegistry';
import { Button } from '@/components/ui/Button';
import { ToolFrame } from '@/components/ui/ToolFrame';
import { useOpenDocument } from '@/context/documentSession';
import { useJob } from '@/hooks/useJob';
import { useSystemBack } from '@/hooks/useSystemBack';
import type { MarkRole } from '@/lib/features/sign/layOutMark';
import type { SignatureMark, TypedMark } from '@/lib/features/sign/signatureMark';
import type { Document } from '@/lib/model/document';
import type { SignStore } from '@/stores/signStore';
import { showErrorToast } from '@/stores/toast';

import type { HandwrittenRole } from './markRoles';
import { MarkToolbar } from './MarkToolbar';
import { PlacementOverlay } from './PlacementOverlay';
import { PlainTextSheet } from './PlainTextSheet';
import { SelectionBar } from './SelectionBar';

interface PlacementStepProps {
  store: SignStore;
  onCreateMark(role: HandwrittenRole): void;
  onBack(): void;
  onSigned(copy: Document): void;
}

const { heading } = TOOLS.sign;

/** Step two of Sign: position the marks, then export. */
export function PlacementStep(props: PlacementStepProps): ReactElement {
  const { store, onCreateMark, onBack, onSigned } = props;
  const source = useOpenDocument();
  const job = useJob();
  const surfaceRef = useRef<PageSurfaceHandle>(null);
  const [textSheet, setTextSheet] = useState<{ editedMark: TypedMark | null } | null>(null);
  const { pageIndex, placements, reusableMarks, ...actions } = useStore(store);
  useSystemBack(true, onBack);

  function addMarkInView(role: MarkRole, mark: SignatureMark): void {
    const center = surfaceRef.current?.getVisibleCenter().point;
    actions.addMark(role, mark, center).catch(showErrorToast);
  }

  function applyText(mark: TypedMark): void {
    if (textSheet?.editedMark) actions.replaceMark(textSheet.editedMark, mark);
    else addMarkInView('text', mark);
    setTextSheet(null);
  }

  function exportCopy(): void {
    job.start(
      async (context) => {
        const { signDocument } = await import('@/lib/features/sign/signDocument');
        return signDocument(context, source, placements);
      },
      { onSuccess: onSigned },
    );
  }

  return (
    <ToolFrame
      {...heading}
      title="Place signature"
      subtitle="Drag to move, pull the corner to resize"
      isFullBleed
      onBack={onBack}
      footer={
        <>
          <View>
            <SelectionBar store={store} onEditText={(editedMark) => setTextSheet({ editedMark })} />
            <MarkToolbar
              reusableMarks={reusableMarks}
              onAddMark={addMarkInView}
              onCreateMark={onCreateMark}
              onAddText={() => setTextSheet({ editedMark: null })}
            />
          </View>
          <Button
            label="Export signed copy"
            icon="check"
            isDisabled={placements.length === 0}
            onPress={exportCopy}
          />
        </>
      }
    >
      <PageSurface
        ref={surfaceRef}
        mode="single"
        initialPageIndex={pageIndex}
        onPageChange={actions.showPage}
        onTap={({ point }) => actions.tapPage(point)}
        renderOverlay={(page) => <PlacementOverlay store={store} page={page} />}
      />
      {textSheet && (
        <PlainTextSheet {...textSheet} onDone={applyText} onClose={() => setTextSheet(null)} />
      )}
      <JobSheet job={job} {...heading} title="Signing" />
    </ToolFrame>
  );
}
