import { type ReactElement, useState } from 'react';

import { ToolResult } from '@/components/job/ToolResult';
import { SignSteps } from '@/components/sign/SignSteps';
import { VisualMarkNotice } from '@/components/sign/VisualMarkNotice';
import { TOOLS } from '@/components/tools/toolRegistry';
import type { Document } from '@/lib/model/document';

export default function SignScreen(): ReactElement {
  const [copy, setCopy] = useState<Document | null>(null);
  if (!copy) return <SignSteps onSigned={setCopy} />;

  return (
    <ToolResult heading={TOOLS.sign.heading} document={copy} title="Signed copy ready">
      <VisualMarkNotice />
    </ToolResult>
  );
}
