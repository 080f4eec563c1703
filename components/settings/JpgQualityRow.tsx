import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SliderRow } from '@/components/ui/SliderRow';
import { useSettings } from '@/hooks/useSettings';
import { MAX_JPG_QUALITY, MIN_JPG_QUALITY } from '@/lib/model/limits';

const TITLE = 'Default JPG quality';

export function JpgQualityRow(): ReactNode {
  const { settings, updateSettings } = useSettings();
  /** Null while the sheet is closed. */
  const [draftQuality, setDraftQuality] = useState<number | null>(null);

  function saveQuality(): void {
    if (draftQuality !== null) updateSettings({ defaultJpgQuality: draftQuality });
    setDraftQuality(null);
  }

  return (
    <>
      <ListRow
        title={TITLE}
        icon="image-outline"
        tone="green"
        value={String(settings.defaultJpgQuality)}
        onPress={() => setDraftQuality(settings.defaultJpgQuality)}
      />
      {draftQuality !== null && (
        <Sheet
          isVisible
          onClose={saveQuality}
          title={TITLE}
          subtitle="Higher is sharper, and makes larger files"
          footer={<Button label="Done" onPress={saveQuality} />}
        >
          <SliderRow
            label="Quality"
            minimum={MIN_JPG_QUALITY}
            maximum={MAX_JPG_QUALITY}
            value={draftQuality}
            onChange={setDraftQuality}
          />
        </Sheet>
      )}
    </>
  );
}
