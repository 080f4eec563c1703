import type { ReactElement } from 'react';

import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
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
  const guard = useDiscardConfirmation(draftState.hasInput, onCancel);
  useSystemBack(true, guard.requestDiscard);

  return (
    <>
      <MarkEditor
        role={role}
        draftState={draftState}
        onDone={onDone}
        onBack={guard.requestDiscard}
      />
      <DiscardSheet
        guard={guard}
        title={role === 'initials' ? 'Discard these initials?' : 'Discard this signature?'}
        message="The marks that you have already placed will stay."
      />
    </>
  );
}
