import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSignatureDraft } from '@/hooks/useSignatureDraft';
import { useSystemBack } from '@/hooks/useSystemBack';
import type { SignatureMark } from '@/lib/features/sign/signatureMark';

import { MarkEditor } from './MarkEditor';
import type { HandwrittenRole } from './markRoles';

interface ExtraMarkStepProps {
  role: HandwrittenRole;
  onDone(mark: SignatureMark): Promise<void>;
  onCancel(): void;
}

/** Creates initials or a second signature. Back returns to the page. */
export function ExtraMarkStep({ role, onDone, onCancel }: ExtraMarkStepProps): ReactElement {
  const draftState = useSignatureDraft();
  const [isConfirming, setIsConfirming] = useState(false);
  useSystemBack(true, requestCancel);

  function requestCancel(): void {
    if (draftState.hasInput) setIsConfirming(true);
    else onCancel();
  }

  return (
    <>
      <MarkEditor role={role} draftState={draftState} onDone={onDone} onBack={requestCancel} />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={role === 'initials' ? 'Discard these initials?' : 'Discard this signature?'}
        message="The marks that you have already placed will stay."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onCancel}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
