import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardStyle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FONT_FAMILY, SPACING } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';
import type { SearchResult } from '@/lib/features/library/searchLibrary';
import type { Document } from '@/lib/model/document';

import { DocumentBadges, listBadges } from './DocumentBadges';
import { DocumentThumbnail } from './DocumentThumbnail';
import { SelectionMark } from './SelectionMark';
import { summarizeDocument } from './summarizeDocument';

interface DocumentRowProps {
  result: SearchResult;
  /** Makes the row a checkbox: its index in the selection, or -1. */
  selectionIndex?: number;
  onPress(result: SearchResult): void;
  onOpenMenu?(document: Document): void;
}

function describeResult({ document, hit }: SearchResult): string {
  const parts = [summarizeDocument(document), ...listBadges(document).map(({ label }) => label)];
  if (document.isFavourite) parts.push('Favourite');
  if (hit) {
    const { before, match, after } = hit.snippet;
    parts.push(`Page ${hit.pageIndex + 1}: ${before}${match}${after}`);
  }
  return parts.join(', ');
}

export const DocumentRow = memo(function DocumentRow({
  result,
  selectionIndex,
  onPress,
  onOpenMenu,
}: DocumentRowProps): ReactNode {
  const { colors, tones } = useTheme();
  const cardStyle = useCardStyle();
  const { document, hit } = result;
  const isSelectable = selectionIndex !== undefined;
  const isSelected = isSelectable && selectionIndex >= 0;

  return (
    <Row
      gap={0}
      testID="document-row"
      style={[cardStyle, isSelected && { borderColor: colors.primaryText }]}
    >
      <Touchable
        role={isSelectable ? 'checkbox' : 'button'}
        aria-label={document.title}
        aria-checked={isSelectable ? isSelected : undefined}
        accessibilityHint={describeResult(result)}
        onPress={() => onPress(result)}
        onLongPress={onOpenMenu && (() => onOpenMenu(document))}
        style={[styles.content, onOpenMenu && styles.contentBesideMenu]}
      >
        <DocumentThumbnail document={document} />
        <View style={styles.details}>
          <Row gap={SPACING.xs}>
            <Text variant="label" numberOfLines={1} ellipsizeMode="middle" style={styles.title}>
              {document.title}
            </Text>
            {document.isFavourite && <Icon name="star" size={16} color={tones.amber.icon} />}
          </Row>
          <Text variant="caption" color="textSecondary">
            {summarizeDocument(document)}
          </Text>
          {hit ? <HitSnippet hit={hit} /> : <DocumentBadges document={document} />}
        </View>
        {isSelectable && <SelectionMark selectionIndex={selectionIndex} />}
      </Touchable>
      {onOpenMenu && (
        <IconButton
          icon="dots-vertical"
          label={`More options for ${document.title}`}
          color="textSecondary"
          onPress={() => onOpenMenu(document)}
        />
      )}
    </Row>
  );
});

function HitSnippet({ hit }: { hit: NonNullable<SearchResult['hit']> }): ReactNode {
  const { tones } = useTheme();
  const { before, match, after } = hit.snippet;
  return (
    <Text variant="caption" numberOfLines={2}>
      <Text variant="captionStrong" color="primaryText">
        Page {hit.pageIndex + 1}
        {'  '}
      </Text>
      {before}
      <Text
        variant="caption"
        tone="amber"
        style={[styles.match, { backgroundColor: tones.amber.tint }]}
      >
        {match}
      </Text>
      {after}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  contentBesideMenu: { paddingRight: 0 },
  details: { flex: 1, gap: 3 },
  title: { flexShrink: 1 },
  match: { fontFamily: FONT_FAMILY.bold },
});
