import type { ReactNode } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useOpenDocument } from '@/context/documentSession';
import { SPACING } from '@/context/theme';
import { useDocumentNavigation } from '@/hooks/useDocumentNavigation';
import { useTheme } from '@/hooks/useTheme';

import type { DocumentSearch } from './useDocumentSearch';

interface SearchHeaderProps {
  query: string;
  search: DocumentSearch;
  onChangeQuery: (query: string) => void;
  onClose: () => void;
}

function formatHitCount({ status, hits, currentHit }: DocumentSearch): string {
  if (hits.length === 0) return status === 'done' ? 'No matches' : '';
  const hitNumber = hits.findIndex((hit) => hit === currentHit) + 1;
  return `${hitNumber} of ${hits.length}${status === 'stopped' ? '+' : ''}`;
}

function OcrHint({ documentId }: { documentId: string }): ReactNode {
  const { teal } = useTheme().tones;
  const { openTool } = useDocumentNavigation();
  return (
    <Row style={[styles.hint, { backgroundColor: teal.tint }]}>
      <Icon name="text-recognition" size={20} color={teal.icon} />
      <Text variant="caption" style={styles.fill}>
        {"This document isn't searchable"}
      </Text>
      <Button label="Run OCR" variant="text" onPress={() => openTool(documentId, 'ocr')} />
    </Row>
  );
}

export function SearchHeader(props: SearchHeaderProps): ReactNode {
  const { query, search, onChangeQuery, onClose } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { document } = useOpenDocument();
  const hasHits = search.hits.length > 0;

  function stepHit(step: 1 | -1): void {
    Keyboard.dismiss();
    search.stepHit(step);
  }

  return (
    <View style={[styles.header, { paddingTop: insets.top, borderColor: colors.border }]}>
      <Row gap={0} style={styles.bar}>
        <IconButton icon="arrow-left" label="Close search" onPress={onClose} />
        <View style={styles.fill}>
          <SearchField
            label="Find in document"
            prefix={null}
            value={query}
            onChangeText={onChangeQuery}
            autoFocus={query === ''}
            selectTextOnFocus
            trailing={
              <Row gap={SPACING.xs} style={styles.count}>
                {search.status === 'searching' && (
                  <ActivityIndicator
                    accessibilityLabel="Searching"
                    size={16}
                    color={colors.primaryText}
                  />
                )}
                <Text
                  variant="caption"
                  color="textSecondary"
                  aria-live={search.status === 'searching' ? 'off' : 'polite'}
                  maxFontSizeMultiplier={1.2}
                >
                  {formatHitCount(search)}
                </Text>
              </Row>
            }
          />
        </View>
        <IconButton
          icon="chevron-up"
          label="Previous match"
          isDisabled={!hasHits}
          onPress={() => stepHit(-1)}
        />
        <IconButton
          icon="chevron-down"
          label="Next match"
          isDisabled={!hasHits}
          onPress={() => stepHit(1)}
        />
      </Row>
      {!document.isSearchable && <OcrHint documentId={document.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  bar: { paddingHorizontal: SPACING.xs, paddingVertical: 3 },
  fill: { flex: 1 },
  count: { paddingRight: SPACING.md },
  hint: { paddingLeft: SPACING.lg },
});
