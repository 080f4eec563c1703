import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/context/theme';
import type { SignatureDraftState } from '@/hooks/useSignatureDraft';
import { SCRIPT_FONT_FAMILIES } from '@/lib/features/sign/signatureMark';
import { MAX_TYPED_SIGNATURE_LENGTH } from '@/lib/model/limits';

import { FontOption } from './FontOption';
import { InkPicker } from './InkPicker';

interface TypedSignatureFieldsProps {
  draftState: SignatureDraftState;
  label: string;
}

export function TypedSignatureFields({
  draftState,
  label,
}: TypedSignatureFieldsProps): ReactElement {
  const { draft, updateDraft } = draftState;
  const text = draft.text.trim() || label;

  return (
    <View style={styles.fields}>
      {/* Autofill and the keyboard's suggestions would keep the text. */}
      <TextField
        label={label}
        value={draft.text}
        onChangeText={(typedText) => updateDraft({ text: typedText })}
        maxLength={MAX_TYPED_SIGNATURE_LENGTH}
        hasCounter
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        importantForAutofill="no"
        returnKeyType="done"
      />
      <View role="radiogroup" aria-label="Style" style={styles.fonts}>
        {SCRIPT_FONT_FAMILIES.map((fontFamily) => (
          <FontOption
            key={fontFamily}
            styledText={{ text, fontFamily, color: draft.color }}
            isSelected={fontFamily === draft.fontFamily}
            onSelect={() => updateDraft({ fontFamily })}
          />
        ))}
      </View>
      <InkPicker {...draftState} />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.md }, fonts: { gap: SPACING.sm } });
