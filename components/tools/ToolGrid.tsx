import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCardStyle } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/context/theme';

import type { ToolId } from '@/hooks/useDocumentNavigation';
import type { Tool } from './toolRegistry';

/** In a shorter window the title moves beside the icon, so that every tool stays in view. */
const MIN_STACKED_WINDOW_HEIGHT = 780;

interface ToolGridProps {
  tools: Tool[];
  onSelect(toolId: ToolId): void;
}

/** Two columns. An odd last card takes the whole row. */
export function ToolGrid({ tools, onSelect }: ToolGridProps): ReactNode {
  const cardStyle = useCardStyle();
  const isCompact = useWindowDimensions().height < MIN_STACKED_WINDOW_HEIGHT;
  return (
    <View style={styles.grid}>
      {tools.map(({ id, heading, description }) => (
        <Touchable
          key={id}
          aria-label={heading.title}
          accessibilityHint={description}
          onPress={() => onSelect(id)}
          style={[cardStyle, styles.card]}
        >
          <View style={[styles.heading, isCompact && styles.compactHeading]}>
            <IconTile icon={heading.icon} tone={heading.tone} size="small" />
            <Text variant="label" style={styles.title}>
              {heading.title}
            </Text>
          </View>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: { flexGrow: 1, flexBasis: '40%', padding: SPACING.md, paddingRight: SPACING.xs },
  heading: { gap: SPACING.sm },
  compactHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingBottom: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
