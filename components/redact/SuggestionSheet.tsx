import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useCardStyle } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { StateView } from '@/components/ui/StateView';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/context/theme';
import { playSelectionHaptic } from '@/hooks/haptics';
import { useTheme } from '@/hooks/useTheme';
import type { SensitiveValueKind } from '@/lib/features/redact/detectSensitiveValues';
import type { Suggestion } from '@/lib/features/redact/listSuggestions';
import { formatCount, formatPageList } from '@/lib/text/format';

const APPEARANCE_BY_KIND: Record<SensitiveValueKind, { label: string; icon: IconName }> = {
  account: { label: 'Account number', icon: 'bank-outline' },
  iban: { label: 'IBAN', icon: 'bank-outline' },
  card: { label: 'Card number', icon: 'credit-card-outline' },
  email: { label: 'Email address', icon: 'email-outline' },
  phone: { label: 'Phone number', icon: 'phone-outline' },
};

interface SuggestionRowProps {
  suggestion: Suggestion;
  isChecked: boolean;
  onToggle(): void;
}

function SuggestionRow({ suggestion, isChecked, onToggle }: SuggestionRowProps): ReactNode {
  const { colors } = useTheme();
  const cardStyle = useCardStyle();
  const { text, kind, pageIndexes } = suggestion;
  const { label, icon } = APPEARANCE_BY_KIND[kind];
  const pages =
    pageIndexes.length > 2 ? formatCount(pageIndexes.length, 'page') : formatPageList(pageIndexes);
  return (
    <Touchable
      role="checkbox"
      aria-label={`${text}, ${label}, ${pages}`}
      aria-checked={isChecked}
      onPress={onToggle}
      style={[cardStyle, styles.row, isChecked && { borderColor: colors.primaryText }]}
    >
      <IconTile icon={icon} tone="rose" size="small" />
      <TitleBlock title={text} subtitle={`${label} · ${pages}`} />
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? colors.primaryText : colors.textSecondary}
      />
    </Touchable>
  );
}

interface SuggestionSheetProps {
  suggestions: Suggestion[];
  onMark(terms: string[]): void;
  onClose(): void;
}

export function SuggestionSheet({ suggestions, onMark, onClose }: SuggestionSheetProps): ReactNode {
  const [checkedTerms, setCheckedTerms] = useState<string[]>([]);
  const allTerms = suggestions.map((suggestion) => suggestion.text);

  function toggleTerm(text: string): void {
    playSelectionHaptic();
    setCheckedTerms((terms) =>
      terms.includes(text) ? terms.filter((term) => term !== text) : [...terms, text],
    );
  }

  if (suggestions.length === 0) {
    return (
      <Sheet
        isVisible
        onClose={onClose}
        title="Suggestions"
        footer={<Button label="Close" variant="secondary" onPress={onClose} />}
      >
        <StateView
          icon="text-search"
          tone="rose"
          title="Nothing to suggest"
          message="Sheaf looks for account, card and phone numbers, IBANs and email addresses. Search for names and anything else yourself."
        />
      </Sheet>
    );
  }

  const terms = checkedTerms.length > 0 ? checkedTerms : allTerms;
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title="Choose what to hide"
      subtitle="Names and addresses aren't suggested"
      isScrollable={false}
      footer={
        <Button
          label={checkedTerms.length > 0 ? `Mark ${checkedTerms.length} selected` : 'Mark all'}
          onPress={() => onMark(terms)}
        />
      }
    >
      <FlatList
        data={suggestions}
        extraData={checkedTerms}
        keyExtractor={(suggestion) => suggestion.text}
        contentContainerStyle={styles.list}
        windowSize={3}
        renderItem={({ item: suggestion }) => (
          <SuggestionRow
            suggestion={suggestion}
            isChecked={checkedTerms.includes(suggestion.text)}
            onToggle={() => toggleTerm(suggestion.text)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
});
