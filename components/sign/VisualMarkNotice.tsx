import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';

export function VisualMarkNotice(): ReactElement {
  return (
    <Notice>
      This is a visual mark only, not a certified or legal signature. Sheaf doesn’t keep it.
    </Notice>
  );
}
