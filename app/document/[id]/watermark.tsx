import { type ReactElement, useState } from 'react';

import { JobSheet } from '@/components/job/JobSheet';
import { ToolResult } from '@/components/job/ToolResult';
import { PageSurface } from '@/components/page-surface/PageSurface';
import { TOOLS } from '@/components/tools/toolRegistry';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { ToolFrame } from '@/components/ui/ToolFrame';
import { WatermarkControls } from '@/components/watermark/WatermarkControls';
import { WatermarkOverlay } from '@/components/watermark/WatermarkOverlay';
import { useOpenDocument } from '@/context/documentSession';
import { useJob } from '@/hooks/useJob';
import { useUnsavedWorkGuard } from '@/hooks/useUnsavedWorkGuard';
import { useWatermarkForm } from '@/hooks/useWatermarkForm';
import type { Document } from '@/lib/model/document';

const { heading } = TOOLS.watermark;

export default function WatermarkScreen(): ReactElement {
  const source = useOpenDocument();
  const form = useWatermarkForm();
  const job = useJob();
  const [copy, setCopy] = useState<Document | null>(null);
  const guard = useUnsavedWorkGuard(form.hasEditedText && !copy);
  const { spec, textPreview, textError } = form;

  function createCopy(): void {
    job.start(
      async (context) => {
        const { watermarkDocument } = await import('@/lib/features/watermark/watermarkDocument');
        const document = await watermarkDocument(context, source, spec);
        form.keepForNextDocument();
        return document;
      },
      { onSuccess: setCopy },
    );
  }

  if (copy) return <ToolResult heading={heading} document={copy} title="Watermark added" />;

  return (
    <ToolFrame
      {...heading}
      subtitle={source.document.title}
      isFullBleed
      footer={
        <>
          <WatermarkControls spec={spec} textError={textError} onChange={form.updateSpec} />
          <Button label="Create copy" icon="check" isDisabled={!!textError} onPress={createCopy} />
        </>
      }
    >
      <PageSurface
        mode="single"
        renderOverlay={(page) =>
          textPreview && <WatermarkOverlay page={page} textPreview={textPreview} spec={spec} />
        }
      />
      <JobSheet job={job} {...heading} title="Adding watermark" />
      <DiscardSheet guard={guard} message="The watermark hasn't been added yet." />
    </ToolFrame>
  );
}
