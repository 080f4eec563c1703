import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardStyle } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/context/theme';

interface LibraryActionsProps {
  onScan(): void;
  onImportPdf(): void;
  onImportImage(): void;
}

/** The three ways to add a document. */
export function LibraryActions({
  onScan,
  onImportPdf,
  onImportImage,
}: LibraryActionsProps): ReactNode {
  const cardStyle = useCardStyle();
  const actions = [
    { label: 'Scan', icon: 'line-scan', tone: 'blue', onPress: onScan },
    { label: 'Import PDF', icon: 'file-pdf-box', tone: 'red', onPress: onImportPdf },
    { label: 'Import image', icon: 'image-plus-outline', tone: 'green', onPress: onImportImage },
  ] as const;
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, tone, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => onPress()}
          style={[cardStyle, styles.card]}
        >
          <IconTile icon={icon} tone={tone} />
          <Text variant="captionStrong" isCentered>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  card: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
