import { useState, type ReactNode } from 'react';

import { PageThumbnail } from '@/components/page-surface/PageThumbnail';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { PageOcrResult } from '@/lib/model/ocrResult';

import { describeRange, listSkippedRanges } from './summarizeOcrResults';

/** Each row renders a thumbnail, and a document can have 2000 rows. */
const ROW_BATCH_SIZE = 20;

export function SkippedPages({ results }: { results: PageOcrResult[] }): ReactNode {
  const [rowCount, setRowCount] = useState(ROW_BATCH_SIZE);
  const ranges = listSkippedRanges(results);
  if (ranges.length === 0) return null;
  return (
    <>
      <RowGroup title="Skipped pages">
        {ranges.slice(0, rowCount).map((range) => (
          <ListRow
            key={range.firstPageIndex}
            title={describeRange(range)}
            subtitle={range.reason}
            leading={<PageThumbnail pageIndex={range.firstPageIndex} widthDp={36} heightDp={48} />}
          />
        ))}
      </RowGroup>
      {ranges.length > rowCount && (
        <Button
          label="Show more"
          variant="text"
          onPress={() => setRowCount(rowCount + ROW_BATCH_SIZE)}
        />
      )}
    </>
  );
}
