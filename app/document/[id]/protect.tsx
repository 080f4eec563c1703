import { type ReactElement, useState } from 'react';

import { JobSheet } from '@/components/job/JobSheet';
import { ToolResult } from '@/components/job/ToolResult';
import { PasswordForm } from '@/components/protect/PasswordForm';
import { TOOLS } from '@/components/tools/toolRegistry';
import { useOpenDocument } from '@/context/documentSession';
import { useJob } from '@/hooks/useJob';
import type { Document } from '@/lib/model/document';

const { heading } = TOOLS.protect;

const PASSWORD_ADDED_TEXTS = {
  title: 'Password added',
  message: 'The copy is in your library. Send the password separately from the file.',
};
const PASSWORD_CHANGED_TEXTS = {
  title: 'Password changed',
  message: 'The copy is in your library. The original still opens with its old password.',
};

export default function ProtectScreen(): ReactElement {
  const source = useOpenDocument();
  const job = useJob();
  const [copy, setCopy] = useState<Document | null>(null);

  function createCopy(password: string): void {
    job.start(
      async (context) => {
        const { encryptDocument } = await import('@/lib/features/protect/encryptDocument');
        return encryptDocument(context, source, password);
      },
      { onSuccess: setCopy },
    );
  }

  if (copy) {
    const texts = source.document.isEncrypted ? PASSWORD_CHANGED_TEXTS : PASSWORD_ADDED_TEXTS;
    return <ToolResult heading={heading} document={copy} {...texts} offersAncestorDeletion />;
  }

  return (
    <>
      <PasswordForm document={source.document} onSubmit={createCopy} />
      <JobSheet job={job} {...heading} title="Protecting" />
    </>
  );
}
