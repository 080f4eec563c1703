import type { ReactNode } from 'react';

import {
  describeOcrResults,
  describeRange,
  listSkippedRanges,
} from '@/components/ocr/summarizeOcrResults';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCreatedScanStore } from '@/stores/createdScan';

function closeSheet(): void {
  useCreatedScanStore.setState({ createdScan: null });
}

/** Says, over the Viewer, which pages of a new scan are not searchable, and why. */
export function CreatedScanSheet(): ReactNode {
  const { createdScan } = useCreatedScanStore();
  if (!createdScan) return null;
  const { ocrResults, isOcrUnavailable } = createdScan;
  return (
    <Sheet
      isVisible
      onClose={closeSheet}
      title={isOcrUnavailable ? "This PDF isn't searchable" : describeOcrResults(ocrResults)}
      subtitle="Your PDF is saved, with every page."
      leading={<IconTile icon="alert-outline" tone="amber" />}
      footer={<Button label="Done" onPress={closeSheet} />}
    >
      {isOcrUnavailable ? (
        <Text color="textSecondary">
          {"Text recognition isn't available right now. You can try again later with OCR in Tools."}
        </Text>
      ) : (
        <RowGroup title="Skipped pages">
          {listSkippedRanges(ocrResults).map((range) => (
            <ListRow
              key={range.firstPageIndex}
              title={describeRange(range)}
              subtitle={range.reason}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
