import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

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
  const { value, isCurrent } = useTextPreview(styledText);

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
        <View style={styles.preview}>
          {value && <InlineImageView image={value.preview} />}
          {!value && !isCurrent && <ActivityIndicator aria-hidden color={ON_PAPER_HINT_COLOR} />}
        </View>
      </PaperCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  preview: { flex: 1, height: 44, justifyContent: 'center' },
});
