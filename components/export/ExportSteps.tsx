import type { ReactElement } from 'react';

import { JobSheet } from '@/components/job/JobSheet';
import { DocumentCard } from '@/components/library/DocumentCard';
import { TOOLS } from '@/components/tools/toolRegistry';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ToolFrame } from '@/components/ui/ToolFrame';
import { useDocumentSession } from '@/context/documentSession';
import { isShareable } from '@/lib/features/export/exportRequest';
import type { Annotation } from '@/lib/model/annotation';

import { ExportOptions } from './ExportOptions';
import { ExportQuestionSheet } from './ExportQuestionSheet';
import { ExportResult } from './ExportResult';
import { ExportSummary } from './ExportSummary';
import { useExportForm } from './useExportForm';
import { useExportJob } from './useExportJob';

const { heading } = TOOLS.export;

/** The form, the running export and its result. */
export function ExportSteps({ annotations }: { annotations: Annotation[] }): ReactElement {
  const { document } = useDocumentSession();
  const form = useExportForm(document);
  const { job, exportJob, refusal, startExport, clearExport } = useExportJob(annotations);
  const { request } = form;

  if (exportJob?.state === 'done' && exportJob.destination === 'save') {
    return <ExportResult document={document} request={exportJob} onExportAgain={clearExport} />;
  }

  return (
    <ToolFrame
      {...heading}
      subtitle={document.title}
      footer={
        <ButtonRow>
          <Button
            label="Save to device"
            icon="tray-arrow-down"
            variant="secondary"
            isDisabled={!request}
            onPress={() => request && startExport(request, 'save')}
          />
          <Button
            label="Share"
            icon="share-variant-outline"
            isDisabled={!request || !isShareable(request)}
            onPress={() => request && startExport(request, 'share')}
          />
        </ButtonRow>
      }
    >
      {request ? (
        <ExportSummary request={request} annotations={annotations} />
      ) : (
        <DocumentCard document={document} subtitle="Check the marked field" />
      )}
      <ExportOptions document={document} annotations={annotations} form={form} />
      <JobSheet job={job} {...heading} title="Exporting" />
      {exportJob && refusal && (
        <ExportQuestionSheet
          refusal={refusal}
          request={exportJob}
          onConfirm={(confirmedRequest) => startExport(confirmedRequest, exportJob.destination)}
          onClose={clearExport}
        />
      )}
    </ToolFrame>
  );
}
