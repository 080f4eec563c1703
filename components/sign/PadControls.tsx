import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import type { SignatureDraftState } from '@/hooks/useSignatureDraft';

import { InkPicker } from './InkPicker';

export function PadControls(draftState: SignatureDraftState): ReactElement {
  const { draft, updateDraft } = draftState;
  const isEmpty = draft.strokes.length === 0;
  return (
    <Row gap={0} style={styles.controls}>
      <InkPicker {...draftState} />
      <Row gap={0}>
        <Button
          label="Undo"
          variant="text"
          isDisabled={isEmpty}
          onPress={() => updateDraft({ strokes: draft.strokes.slice(0, -1) })}
        />
        <Button
          label="Clear"
          variant="text"
          isDisabled={isEmpty}
          onPress={() => updateDraft({ strokes: [] })}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
