import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCardStyle } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/context/theme';

import type { ToolId } from '@/hooks/useDocumentNavigation';
import type { Tool } from './toolRegistry';

/** In a shorter window the title moves beside the icon, so that every tool stays in view. */
const MIN_STACKED_WINDOW_HEIGHT = 780;
/** Below this window width, at a font scale of 1, the longest title does not fit half a row. */
const MIN_GRID_WIDTH_DP = 310;

interface ToolGridProps {
  tools: Tool[];
  onSelect(toolId: ToolId): void;
}

function GridCardContent({ tool, isCompact }: { tool: Tool; isCompact: boolean }): ReactNode {
  const { heading, description } = tool;
  return (
    <>
      <View style={[styles.heading, isCompact && styles.compactHeading]}>
        <IconTile icon={heading.icon} tone={heading.tone} size="small" />
        <Text variant="label" style={styles.title}>
          {heading.title}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {description}
      </Text>
    </>
  );
}

function RowContent({ tool: { heading, description } }: { tool: Tool }): ReactNode {
  return (
    <Row>
      <IconTile icon={heading.icon} tone={heading.tone} size="small" />
      <TitleBlock title={heading.title} subtitle={description} />
    </Row>
  );
}

/** Two columns, in which an odd last card takes the whole row. Large text gets one column. */
export function ToolGrid({ tools, onSelect }: ToolGridProps): ReactNode {
  const cardStyle = useCardStyle();
  const { width, height, fontScale } = useWindowDimensions();
  const isSingleColumn = width / fontScale < MIN_GRID_WIDTH_DP;
  return (
    <View style={styles.grid}>
      {tools.map((tool) => (
        <Touchable
          key={tool.id}
          aria-label={tool.heading.title}
          accessibilityHint={tool.description}
          onPress={() => onSelect(tool.id)}
          style={[cardStyle, isSingleColumn ? styles.row : styles.card]}
        >
          {isSingleColumn ? (
            <RowContent tool={tool} />
          ) : (
            <GridCardContent tool={tool} isCompact={height < MIN_STACKED_WINDOW_HEIGHT} />
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: { flexGrow: 1, flexBasis: '40%', padding: SPACING.md, paddingRight: SPACING.xs },
  row: { width: '100%', padding: SPACING.md },
  heading: { gap: SPACING.sm },
  compactHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingBottom: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
