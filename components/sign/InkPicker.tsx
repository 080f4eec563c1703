import type { ReactElement } from 'react';

import { ColorSwatches } from '@/components/ui/ColorSwatches';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/context/theme';
import type { SignatureDraftState } from '@/hooks/useSignatureDraft';
import { INK_COLORS } from '@/lib/features/sign/signatureMark';

const INK_OPTIONS = [
  { value: INK_COLORS.black, label: 'Black' },
  { value: INK_COLORS.blue, label: 'Blue' },
];

export function InkPicker({ draft, updateDraft }: SignatureDraftState): ReactElement {
  return (
    <Row gap={SPACING.xs}>
      <Text variant="label">Pen</Text>
      <ColorSwatches
        label="Pen colour"
        options={INK_OPTIONS}
        value={draft.color}
        onChange={(color) => updateDraft({ color })}
      />
    </Row>
  );
}
