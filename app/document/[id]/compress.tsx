import { useState, type ReactNode } from 'react';

import { CompressionPlanSummary } from '@/components/compress/CompressionPlanSummary';
import { SizeComparison } from '@/components/compress/SizeComparison';
import { SizeLimitFields, type SizeLimitChoice } from '@/components/compress/SizeLimitFields';
import { TransferSheet } from '@/components/export/TransferSheet';
import { JobSheet } from '@/components/job/JobSheet';
import { ToolResult } from '@/components/job/ToolResult';
import { DocumentCard } from '@/components/library/DocumentCard';
import { summarizeDocument } from '@/components/library/summarizeDocument';
import { TOOLS } from '@/components/tools/toolRegistry';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ToolFrame } from '@/components/ui/ToolFrame';
import { useOpenDocument } from '@/context/documentSession';
import { playErrorHaptic } from '@/hooks/haptics';
import { useDocumentNavigation } from '@/hooks/useDocumentNavigation';
import { useFileTransfer } from '@/hooks/useFileTransfer';
import { useJob } from '@/hooks/useJob';
import { planCompression } from '@/lib/features/compress/planCompression';
import {
  DEFAULT_LIMIT_BYTES,
  formatSizeLimit,
  parseSizeLimit,
} from '@/lib/features/compress/sizeLimit';
import { SizeLimitError } from '@/lib/features/compress/sizeLimitError';
import type { Document } from '@/lib/model/document';
import { formatFileSize } from '@/lib/text/format';

const { heading } = TOOLS.compress;
const DEFAULT_CHOICE: SizeLimitChoice = { presetBytes: DEFAULT_LIMIT_BYTES, typedLimit: '' };

export default function CompressScreen(): ReactNode {
  const source = useOpenDocument();
  const { document } = source;
  const { openTool } = useDocumentNavigation();
  const transfer = useFileTransfer();
  const job = useJob();
  const [choice, setChoice] = useState(DEFAULT_CHOICE);
  const [smallestSizeBytes, setSmallestSizeBytes] = useState<number | null>(null);
  const [result, setResult] = useState<{ copy: Document; targetBytes: number } | null>(null);

  const limitBytes = choice.presetBytes ?? parseSizeLimit(choice.typedLimit);
  const plan =
    limitBytes === null ? null : planCompression(document.sizeBytes, limitBytes, smallestSizeBytes);

  function createCopy(targetBytes: number): void {
    job.start(
      async (context) => {
        const { compressDocument } = await import('@/lib/features/compress/compressDocument');
        return compressDocument(context, source, targetBytes);
      },
      {
        onSuccess: (copy) => setResult({ copy, targetBytes }),
        onError(error) {
          if (!(error instanceof SizeLimitError)) return false;
          playErrorHaptic();
          setSmallestSizeBytes(error.smallestSizeBytes);
          return true;
        },
      },
    );
  }

  function renderAction(): ReactNode {
    switch (plan?.kind) {
      case undefined:
        return <Button label="Compress" icon={heading.icon} isDisabled onPress={() => undefined} />;
      case 'alreadyUnder':
        return (
          <ButtonRow>
            <Button
              label="Save to device"
              icon="tray-arrow-down"
              variant="secondary"
              onPress={() => transfer.saveFile(document)}
            />
            <Button
              label="Share"
              icon="share-variant-outline"
              onPress={() => transfer.shareFiles([document])}
            />
          </ButtonRow>
        );
      case 'incompressible':
        return <Button label="Remove pages" onPress={() => openTool(document.id, 'pages')} />;
      case 'compress':
      case 'offerSmallest':
        return (
          <Button
            label={`Compress to ${formatSizeLimit(plan.targetBytes)}`}
            icon={heading.icon}
            onPress={() => createCopy(plan.targetBytes)}
          />
        );
    }
  }

  if (result) {
    const title = `Now under ${formatSizeLimit(result.targetBytes)}`;
    return (
      <ToolResult heading={heading} document={result.copy} title={title}>
        <SizeComparison
          from={{ label: 'Before', size: formatFileSize(document.sizeBytes) }}
          to={{ label: 'After', size: formatFileSize(result.copy.sizeBytes) }}
        />
      </ToolResult>
    );
  }
  return (
    <ToolFrame {...heading} subtitle={document.title} footer={renderAction()}>
      <DocumentCard document={document} subtitle={summarizeDocument(document)} />
      <SizeLimitFields choice={choice} onChange={setChoice} />
      {plan && limitBytes !== null && (
        <CompressionPlanSummary
          plan={plan}
          sizeBytes={document.sizeBytes}
          limitBytes={limitBytes}
        />
      )}
      <JobSheet job={job} {...heading} title="Compressing" />
      <TransferSheet transfer={transfer} />
    </ToolFrame>
  );
}
