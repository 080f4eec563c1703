import { useState } from 'react';

import {
  EMPTY_SIGNATURE_DRAFT,
  listKindsWithInput,
  type SignatureDraft,
} from '@/lib/features/sign/signatureDraft';
import type { Stroke } from '@/lib/features/sign/strokes';

export interface SignatureDraftState {
  draft: SignatureDraft;
  /** True when the chosen kind has input. */
  isComplete: boolean;
  /** True when any kind has input. */
  hasInput: boolean;
  updateDraft(changes: Partial<SignatureDraft>): void;
  addStroke(stroke: Stroke): void;
}

export function useSignatureDraft(): SignatureDraftState {
  const [draft, setDraft] = useState(EMPTY_SIGNATURE_DRAFT);
  const kindsWithInput = listKindsWithInput(draft);
  return {
    draft,
    isComplete: kindsWithInput.includes(draft.kind),
    hasInput: kindsWithInput.length > 0,
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    addStroke: (stroke) =>
      setDraft((current) => ({ ...current, strokes: [...current.strokes, stroke] })),
  };
}
