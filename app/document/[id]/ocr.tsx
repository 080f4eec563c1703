import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { JobSheet } from '@/components/job/JobSheet';
import { ToolResult } from '@/components/job/ToolResult';
import { OcrOverview } from '@/components/ocr/OcrOverview';
import { SkippedPages } from '@/components/ocr/SkippedPages';
import { countSearchablePages, describeOcrResults } from '@/components/ocr/summarizeOcrResults';
import { TOOLS } from '@/components/tools/toolRegistry';
import { Button } from '@/components/ui/Button';
import { ToolFrame } from '@/components/ui/ToolFrame';
import { useOpenDocument } from '@/context/documentSession';
import { useHasCertificateSignature } from '@/hooks/useHasCertificateSignature';
import { useJob } from '@/hooks/useJob';
import type { OcrOutcome } from '@/lib/features/ocr/recognizeText';

export default function OcrScreen(): ReactNode {
  const source = useOpenDocument();
  const hasCertificateSignature = useHasCertificateSignature(source);
  const job = useJob();
  const [outcome, setOutcome] = useState<OcrOutcome | null>(null);
  const { heading } = TOOLS.ocr;

  function startRecognition(): void {
    job.start(
      async (context) =>
        (await import('@/lib/features/ocr/recognizeText')).recognizeText(context, source),
      { onSuccess: setOutcome },
    );
  }

  // The tool has no options, so it starts at once unless the user has a notice to read first.
  const startsOnEntry = hasCertificateSignature === false && !source.document.isSearchable;
  const handleEntry = useEffectEvent(startRecognition);
  useEffect(() => {
    if (startsOnEntry) handleEntry();
  }, [startsOnEntry]);

  if (outcome) {
    return (
      <ToolResult
        heading={heading}
        document={outcome.document}
        title={describeOcrResults(outcome.ocrResults)}
        hasWarning={countSearchablePages(outcome.ocrResults) === 0}
      >
        <SkippedPages results={outcome.ocrResults} />
      </ToolResult>
    );
  }
  return (
    <ToolFrame
      {...heading}
      subtitle={source.document.title}
      footer={<Button label="Make searchable" icon={heading.icon} onPress={startRecognition} />}
    >
      <OcrOverview document={source.document} />
      <JobSheet job={job} {...heading} title="Reading text" />
    </ToolFrame>
  );
}
