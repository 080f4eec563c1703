import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { createAnnotationsQuery } from '@/components/annotations/createAnnotationsQuery';
import { ExportSteps } from '@/components/export/ExportSteps';
import { TOOLS } from '@/components/tools/toolRegistry';
import { ErrorView } from '@/components/ui/ErrorView';
import { LoadingView } from '@/components/ui/LoadingView';
import { ToolFrame } from '@/components/ui/ToolFrame';
import { useDocumentSession } from '@/context/documentSession';
import { useLibrary } from '@/hooks/useLibrary';

export default function ExportScreen(): ReactElement {
  const { repo } = useLibrary();
  const { document } = useDocumentSession();
  const { data: annotations, error, refetch } = useQuery(createAnnotationsQuery(repo, document.id));

  // The form waits for the annotations, so that no export leaves them out unnoticed.
  if (annotations) return <ExportSteps annotations={annotations} />;
  return (
    <ToolFrame {...TOOLS.export.heading} subtitle={document.title}>
      {error ? <ErrorView error={error} onRetry={refetch} /> : <LoadingView label="Opening" />}
    </ToolFrame>
  );
}
