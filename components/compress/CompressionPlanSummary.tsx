import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { CompressionPlan } from '@/lib/features/compress/planCompression';
import { formatSizeLimit } from '@/lib/features/compress/sizeLimit';
import { formatFileSize } from '@/lib/text/format';

import { SizeComparison } from './SizeComparison';

interface CompressionPlanSummaryProps {
  plan: CompressionPlan;
  sizeBytes: number;
  limitBytes: number;
}

/** Says what the chosen limit means for the document. */
export function CompressionPlanSummary({
  plan,
  sizeBytes,
  limitBytes,
}: CompressionPlanSummaryProps): ReactNode {
  const limit = formatSizeLimit(limitBytes);
  const currentSize = { label: 'Now', size: formatFileSize(sizeBytes) };
  switch (plan.kind) {
    case 'alreadyUnder':
      return <Notice kind="success">Already under {limit}. Send it as it is.</Notice>;
    case 'incompressible':
      return (
        <Notice kind="warning">
          {`This document can't get any smaller. To fit ${limit}, remove some pages.`}
        </Notice>
      );
    case 'offerSmallest':
      return (
        <>
          <Notice kind="warning">
            {`It can't fit ${limit} and stay readable. The smallest it can get is ${formatSizeLimit(plan.targetBytes)}. No copy was made.`}
          </Notice>
          <SizeComparison
            from={currentSize}
            to={{ label: 'Smallest', size: formatSizeLimit(plan.targetBytes) }}
          />
        </>
      );
    case 'compress':
      return (
        <>
          <SizeComparison from={currentSize} to={{ label: 'At most', size: limit }} />
          <Notice>Pictures get the best quality that fits. Searchable text stays as it is.</Notice>
        </>
      );
  }
}
