import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { playErrorHaptic, playSelectionHaptic } from '@/hooks/haptics';
import { useLibrary } from '@/hooks/useLibrary';
import {
  type AnnotationChange,
  invertChange,
  saveChange,
} from '@/lib/features/annotations/annotationChange';
import type { Annotation } from '@/lib/model/annotation';
import { createAnnotationsQuery } from './createAnnotationsQuery';

const NO_ANNOTATIONS: Annotation[] = [];

interface SaveRequest {
  change: AnnotationChange;
  onSaved(): void;
}

interface AnnotationFailure {
  summary: string;
  error: unknown;
  retry(): void;
  dismiss(): void;
}

export interface AnnotationList {
  /** Only what is stored, so the page never shows a mark that a restart would lose. */
  annotations: Annotation[];
  canUndo: boolean;
  failure: AnnotationFailure | null;
  applyChange(change: AnnotationChange, onSaved?: () => void): void;
  undoChange(): void;
}

export function useAnnotations(documentId: string): AnnotationList {
  const { repo } = useLibrary();
  const queryClient = useQueryClient();
  const annotationsQuery = createAnnotationsQuery(repo, documentId);
  const [history, setHistory] = useState<AnnotationChange[]>([]);
  const [dismissedError, setDismissedError] = useState<unknown>(null);

  const query = useQuery(annotationsQuery);
  const save = useMutation({
    mutationFn: ({ change }: SaveRequest) => saveChange(repo, change),
    onSuccess: (_result, { onSaved }) => {
      playSelectionHaptic();
      onSaved();
      return queryClient.invalidateQueries({ queryKey: annotationsQuery.queryKey });
    },
    onError: playErrorHaptic,
    scope: { id: documentId },
  });

  function getFailure(): AnnotationFailure | null {
    if (save.isError) {
      return {
        summary: "Your change wasn't saved",
        error: save.error,
        retry: () => save.mutate(save.variables),
        dismiss: save.reset,
      };
    }
    const { error, refetch } = query;
    if (!error || error === dismissedError) return null;
    return {
      summary: "Annotations couldn't be loaded",
      error,
      retry: () => void refetch(),
      dismiss: () => setDismissedError(error),
    };
  }

  return {
    annotations: query.data ?? NO_ANNOTATIONS,
    canUndo: history.length > 0,
    failure: getFailure(),
    applyChange(change, onSaved) {
      save.mutate({
        change,
        onSaved() {
          setHistory((changes) => [...changes, change]);
          onSaved?.();
        },
      });
    },
    undoChange() {
      const lastChange = history.at(-1);
      if (!lastChange) return;
      save.mutate({
        change: invertChange(lastChange),
        onSaved: () => setHistory((changes) => changes.filter((change) => change !== lastChange)),
      });
    },
  };
}
