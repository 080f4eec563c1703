import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { RedactionEditor } from '@/components/redact/RedactionEditor';
import { RedactionOutcome, type RedactionReport } from '@/components/redact/RedactionOutcome';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { useUnsavedWorkGuard } from '@/hooks/useUnsavedWorkGuard';
import { createRedactionStore } from '@/stores/redaction';

export default function RedactScreen(): ReactNode {
  const [store] = useState(createRedactionStore);
  const draft = useStore(store);
  const [report, setReport] = useState<RedactionReport | null>(null);
  const hasWork = draft.marks.length > 0 || draft.searches.length > 0;
  const guard = useUnsavedWorkGuard(hasWork && !report);

  if (report) return <RedactionOutcome report={report} />;
  return (
    <>
      <RedactionEditor draft={draft} onExported={setReport} />
      <DiscardSheet
        guard={guard}
        title="Discard your marks?"
        message="No redacted copy has been made yet."
      />
    </>
  );
}
