import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/context/theme';
import type { TermSearch } from '@/lib/features/redact/termSearch';
import { formatPageList } from '@/lib/text/format';
import type { DraftMark } from '@/stores/redaction';

import { describeOtherMatches } from './describeRedaction';
import type { TermSearcher } from './useTermSearch';

const MAX_TERM_LENGTH = 200;
/** Keeps the notice short. The question before export names every page. */
const MAX_NAMED_PAGE_COUNT = 5;

interface FindBarProps {
  searcher: TermSearcher;
  searches: TermSearch[];
  marks: DraftMark[];
  onDeleteTerm(text: string): void;
}

export function FindBar({ searcher, searches, marks, onDeleteTerm }: FindBarProps): ReactNode {
  const { query, setQuery, currentSearch, isUnmatched, isPending, unsearchablePageIndexes } =
    searcher;
  const otherSearches = searches.filter((search) => search !== currentSearch);
  const otherMatches = currentSearch && describeOtherMatches(currentSearch);
  const countMarks = ({ text }: TermSearch): number =>
    marks.filter((mark) => mark.term === text).length;

  const trailing =
    query === '' ? (
      <Button
        label="Suggest"
        accessibilityLabel="Suggest details to hide"
        variant="text"
        onPress={searcher.openSuggestions}
      />
    ) : (
      <Row gap={0}>
        <Text
          variant="captionStrong"
          color={currentSearch ? 'primaryText' : 'textSecondary'}
          aria-live="polite"
        >
          {currentSearch && `${countMarks(currentSearch)} marked`}
          {isUnmatched && 'No matches'}
        </Text>
        <IconButton
          icon="close"
          label="Clear search"
          color="textSecondary"
          onPress={() => setQuery('')}
        />
      </Row>
    );

  return (
    <View style={styles.bar}>
      <View style={styles.inset}>
        <SearchField
          label="Find and mark"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => isPending && searcher.markTerms([query.trim()])}
          maxLength={MAX_TERM_LENGTH}
          importantForAutofill="no"
          hint={otherMatches ? `${otherMatches}. The copy will leave that out.` : undefined}
          trailing={trailing}
        />
      </View>
      {otherSearches.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={[styles.inset, styles.chips]}
        >
          {otherSearches.map((search) => (
            <Chip
              key={search.text}
              icon="close"
              label={`${search.text} · ${countMarks(search)}`}
              accessibilityLabel={`Unmark ${search.text}`}
              onPress={() => onDeleteTerm(search.text)}
            />
          ))}
        </ScrollView>
      )}
      {unsearchablePageIndexes.length > 0 && (
        <View style={styles.inset}>
          <Notice kind="warning">
            {unsearchablePageIndexes.length <= MAX_NAMED_PAGE_COUNT
              ? `Couldn't search ${formatPageList(unsearchablePageIndexes)}.`
              : `Couldn't search ${unsearchablePageIndexes.length} pages.`}{' '}
            Check by eye.
          </Notice>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  inset: { paddingHorizontal: SPACING.lg },
  chips: { gap: SPACING.sm },
});
