import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { InlineImageView } from '@/components/ui/InlineImageView';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/context/theme';
import { playSelectionHaptic } from '@/hooks/haptics';
import { useTextPreview } from '@/hooks/useTextPreview';
import { useTheme } from '@/hooks/useTheme';
import type { StyledText } from '@/lib/graphics/textImage';

import { ON_PAPER_HINT_COLOR, PaperCard } from './PaperCard';

interface FontOptionProps {
  styledText: StyledText;
  isSelected: boolean;
  onSelect(): void;
}

export function FontOption({ styledText, isSelected, onSelect }: FontOptionProps): ReactElement {
  const { colors } = useTheme();
  const preview = useTextPreview(styledText).value?.preview;

  return (
    <Touchable
      role="radio"
      aria-label={styledText.fontFamily}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
    >
      <PaperCard style={[styles.card, isSelected && { borderColor: colors.primary }]}>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? colors.primary : ON_PAPER_HINT_COLOR}
        />
        <View style={styles.preview}>{preview && <InlineImageView image={preview} />}</View>
      </PaperCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  preview: { flex: 1, height: 44 },
});
