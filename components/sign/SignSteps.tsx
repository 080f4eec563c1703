import { Stack } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { useOpenDocument, usePageRenderer } from '@/context/documentSession';
import { useLibrary } from '@/hooks/useLibrary';
import { useSignatureDraft } from '@/hooks/useSignatureDraft';
import { useUnsavedWorkGuard } from '@/hooks/useUnsavedWorkGuard';
import type { SignatureMark } from '@/lib/features/sign/signatureMark';
import type { Document } from '@/lib/model/document';
import { createSignStore } from '@/stores/signStore';

import { ExtraMarkStep } from './ExtraMarkStep';
import { MarkEditor } from './MarkEditor';
import type { HandwrittenRole } from './markRoles';
import { PlacementStep } from './PlacementStep';

type SignStep =
  { name: 'signature' } | { name: 'placement' } | { name: 'extraMark'; role: HandwrittenRole };

interface SignStepsProps {
  onSigned(copy: Document): void;
}

/** Owns every stroke, text and image of Sign, so unmounting it discards them. */
export function SignSteps({ onSigned }: SignStepsProps): ReactElement {
  const { document } = useOpenDocument();
  const { repo } = useLibrary();
  const renderer = usePageRenderer();
  const [store] = useState(() => createSignStore((pageIndex) => renderer.loadPageSize(pageIndex)));
  const { placements, addMark, replaceMark, showPage } = useStore(store);
  const [step, setStep] = useState<SignStep>({ name: 'signature' });
  const draftState = useSignatureDraft();
  const [signature, setSignature] = useState<SignatureMark | null>(null);
  const guard = useUnsavedWorkGuard(draftState.hasInput || placements.length > 0);

  /** The open `document` still has the page index from before the user read it. */
  async function showLastReadPage(): Promise<void> {
    const storedDocument = await repo.documents.findDocument(document.id);
    showPage(storedDocument?.lastPageIndex ?? 0);
  }

  async function placeSignature(mark: SignatureMark): Promise<void> {
    if (!signature) await showLastReadPage();
    const isPlaced = placements.some((placement) => placement.mark === signature);
    if (signature && isPlaced) replaceMark(signature, mark);
    else await addMark('signature', mark);
    setSignature(mark);
    setStep({ name: 'placement' });
  }

  async function placeExtraMark(role: HandwrittenRole, mark: SignatureMark): Promise<void> {
    await addMark(role, mark);
    setStep({ name: 'placement' });
  }

  return (
    <>
      <Stack.Screen options={{ orientation: step.name === 'placement' ? 'portrait' : 'default' }} />
      {step.name === 'signature' && (
        <MarkEditor role="signature" draftState={draftState} onDone={placeSignature} />
      )}
      {step.name === 'placement' && (
        <PlacementStep
          store={store}
          onCreateMark={(role) => setStep({ name: 'extraMark', role })}
          onBack={() => setStep({ name: 'signature' })}
          onSigned={onSigned}
        />
      )}
      {step.name === 'extraMark' && (
        <ExtraMarkStep
          role={step.role}
          onDone={(mark) => placeExtraMark(step.role, mark)}
          onCancel={() => setStep({ name: 'placement' })}
        />
      )}
      <DiscardSheet
        guard={guard}
        title="Discard your signature?"
        message="Sheaf doesn’t keep it, so you would need to make it again."
      />
    </>
  );
}
