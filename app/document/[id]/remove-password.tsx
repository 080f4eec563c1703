import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { JobSheet } from '@/components/job/JobSheet';
import { ToolResult } from '@/components/job/ToolResult';
import { DocumentCard } from '@/components/library/DocumentCard';
import { summarizeDocument } from '@/components/library/summarizeDocument';
import { TOOLS } from '@/components/tools/toolRegistry';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StateView } from '@/components/ui/StateView';
import { ToolFrame } from '@/components/ui/ToolFrame';
import { useOpenDocument } from '@/context/documentSession';
import { useJob } from '@/hooks/useJob';
import type { Document } from '@/lib/model/document';

const { heading } = TOOLS['remove-password'];

export default function RemovePasswordScreen(): ReactElement {
  const source = useOpenDocument();
  const { document } = source;
  const job = useJob();
  const [copy, setCopy] = useState<Document | null>(null);

  function createCopy(): void {
    job.start(
      async (context) => {
        const { removePassword } = await import('@/lib/features/protect/removePassword');
        return removePassword(context, source);
      },
      { onSuccess: setCopy },
    );
  }

  if (copy) {
    return (
      <ToolResult
        heading={heading}
        document={copy}
        title="Password removed"
        message="The new copy is unprotected. The original keeps its password."
      />
    );
  }

  if (!document.isEncrypted) {
    return (
      <ToolFrame {...heading} subtitle={document.title}>
        <StateView
          icon={heading.icon}
          tone="slate"
          title="No password to remove"
          message="This document already opens without one."
        >
          <Button label="Go back" onPress={router.back} />
        </StateView>
      </ToolFrame>
    );
  }

  return (
    <ToolFrame
      {...heading}
      subtitle={document.title}
      footer={<Button label="Create unprotected copy" icon={heading.icon} onPress={createCopy} />}
    >
      <StateView
        icon={heading.icon}
        tone={heading.tone}
        title="Open it without a password"
        message="Sheaf makes an unlocked copy. The original keeps its password."
      />
      <DocumentCard document={document} subtitle={summarizeDocument(document)} />
      <Notice kind="warning">The copy is unprotected. Anyone who gets it can read it.</Notice>
      <JobSheet job={job} {...heading} title="Removing password" />
    </ToolFrame>
  );
}
