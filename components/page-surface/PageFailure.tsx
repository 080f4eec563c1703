import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { StateView } from '@/components/ui/StateView';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/context/theme';

/** A smaller page has no room for the next step. */
const MIN_DETAILED_SIDE_DP = 280;

interface PageFailureProps {
  pageIndex: number;
  /** The shorter side of the page on screen. */
  sideDp: number;
}

/** Fills a page whose image could not be rendered. */
export function PageFailure({ pageIndex, sideDp }: PageFailureProps): ReactNode {
  const title = `Page ${pageIndex + 1} can't be shown`;
  if (sideDp >= MIN_DETAILED_SIDE_DP) {
    return (
      <StateView
        icon="file-alert-outline"
        tone="amber"
        title={title}
        message="It may be damaged, or your phone may be out of storage."
      />
    );
  }
  return (
    <View style={styles.compact}>
      <IconTile icon="file-alert-outline" tone="amber" size="small" />
      <Text variant="captionStrong" isCentered>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  compact: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    overflow: 'hidden',
  },
});
