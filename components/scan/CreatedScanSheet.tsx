import type { ReactNode } from 'react';

import {
  describeOcrResults,
  describeRange,
  listSkippedRanges,
} from '@/components/ocr/summarizeOcrResults';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDocumentNavigation } from '@/hooks/useDocumentNavigation';
import { DEFAULT_LIMIT_BYTES } from '@/lib/features/compress/sizeLimit';
import { formatFileSize } from '@/lib/text/format';
import { useCreatedScanStore } from '@/stores/createdScan';

function closeSheet(): void {
  useCreatedScanStore.setState({ createdScan: null });
}

/**
 * Says, over the Viewer, which pages of a new scan are not searchable, and why. It offers to
 * compress a large scan.
 */
export function CreatedScanSheet(): ReactNode {
  const { createdScan } = useCreatedScanStore();
  const { openTool } = useDocumentNavigation();
  if (!createdScan) return null;
  const { document, ocrResults, isOcrUnavailable } = createdScan;
  const isLarge = document.sizeBytes > DEFAULT_LIMIT_BYTES;
  const fileDescription = isLarge ? `${formatFileSize(document.sizeBytes)} PDF` : 'PDF';

  function openCompress(): void {
    closeSheet();
    openTool(document.id, 'compress');
  }

  return (
    <Sheet
      isVisible
      onClose={closeSheet}
      title={isOcrUnavailable ? "This PDF isn't searchable" : describeOcrResults(ocrResults)}
      subtitle={`Your ${fileDescription} is saved, with every page.`}
      leading={<IconTile icon="alert-outline" tone="amber" />}
      footer={
        <ButtonRow>
          {isLarge && <Button label="Make smaller" variant="secondary" onPress={openCompress} />}
          <Button label="Done" onPress={closeSheet} />
        </ButtonRow>
      }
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
