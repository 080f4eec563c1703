import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOOLS } from '@/components/tools/toolRegistry';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ToolFrame } from '@/components/ui/ToolFrame';
import { useOpenDocument } from '@/context/documentSession';
import { SPACING } from '@/context/theme';
import { useServices } from '@/hooks/useServices';
import type { SignatureDraftState } from '@/hooks/useSignatureDraft';
import { createMarkFromDraft } from '@/lib/features/sign/signatureDraft';
import type { SignatureMark } from '@/lib/features/sign/signatureMark';
import { showErrorToast, showToast } from '@/stores/toast';

import { ImageSignatureFields } from './ImageSignatureFields';
import type { HandwrittenRole } from './markRoles';
import { PadControls } from './PadControls';
import { SignaturePad } from './SignaturePad';
import { TypedSignatureFields } from './TypedSignatureFields';
import { VisualMarkNotice } from './VisualMarkNotice';

interface MarkEditorProps {
  role: HandwrittenRole;
  draftState: SignatureDraftState;
  onDone(mark: SignatureMark): Promise<void>;
  onBack?(): void;
}

const LABELS_BY_ROLE = {
  signature: { title: 'Sign', prompt: 'Sign above the line', fieldLabel: 'Your name' },
  initials: { title: 'Add initials', prompt: 'Write your initials', fieldLabel: 'Your initials' },
};

const KIND_OPTIONS = [
  { value: 'drawn', label: 'Draw' },
  { value: 'typed', label: 'Type' },
  { value: 'image', label: 'Image' },
] as const;

const SIDEBAR_WIDTH = 256;

/** Step one of Sign: draw, type or pick a mark. */
export function MarkEditor({ role, draftState, onDone, onBack }: MarkEditorProps): ReactElement {
  const { graphics } = useServices();
  const { document } = useOpenDocument();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const { draft, isComplete, updateDraft, addStroke } = draftState;
  const { title, prompt, fieldLabel } = LABELS_BY_ROLE[role];

  async function submitMark(): Promise<void> {
    setIsSubmitting(true);
    try {
      const mark = await createMarkFromDraft(graphics, draft);
      if (mark) await onDone(mark);
      else showToast('There is nothing visible to place yet.');
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsSubmitting(false);
    }
  }

  const frameProps = { ...TOOLS.sign.heading, title, subtitle: document.title, onBack };
  const padProps = { strokes: draft.strokes, color: draft.color, prompt, onStroke: addStroke };
  const kindPicker = (
    <SegmentedControl
      label="Kind of mark"
      options={KIND_OPTIONS}
      value={draft.kind}
      onChange={(kind) => updateDraft({ kind })}
    />
  );
  const submitButton = (
    <Button
      label="Place on page"
      icon="arrow-right"
      isDisabled={!isComplete || isSubmitting}
      onPress={() => void submitMark()}
    />
  );

  if (draft.kind === 'drawn' && width > height) {
    return (
      <ToolFrame
        {...frameProps}
        actions={<View style={styles.action}>{submitButton}</View>}
        isFullBleed
      >
        <View style={[styles.landscape, { marginBottom: insets.bottom }]}>
          <SignaturePad {...padProps} style={styles.landscapePad} />
          <ScrollView style={styles.sidebar} contentContainerStyle={styles.group}>
            {kindPicker}
            <PadControls {...draftState} />
            <VisualMarkNotice />
          </ScrollView>
        </View>
      </ToolFrame>
    );
  }

  return (
    <ToolFrame {...frameProps} footer={submitButton}>
      {kindPicker}
      {draft.kind === 'drawn' && (
        <View style={styles.group}>
          <SignaturePad {...padProps} style={styles.portraitPad} />
          <PadControls {...draftState} />
        </View>
      )}
      {draft.kind === 'typed' && (
        <TypedSignatureFields draftState={draftState} label={fieldLabel} />
      )}
      {draft.kind === 'image' && <ImageSignatureFields {...draftState} />}
      <VisualMarkNotice />
    </ToolFrame>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  portraitPad: { aspectRatio: 3 / 2, maxHeight: 320, width: '100%' },
  landscape: { flex: 1, flexDirection: 'row', gap: SPACING.lg, padding: SPACING.md },
  landscapePad: { flex: 1 },
  sidebar: { width: SIDEBAR_WIDTH, flexGrow: 0 },
  action: { width: SIDEBAR_WIDTH, marginRight: SPACING.sm },
});
