import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardStyle } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/context/theme';

import type { Tool, ToolId } from './toolRegistry';

interface ToolGridProps {
  tools: Tool[];
  onSelect(toolId: ToolId): void;
}

/** Two columns. An odd last card takes the whole row. */
export function ToolGrid({ tools, onSelect }: ToolGridProps): ReactNode {
  const cardStyle = useCardStyle();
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
          <IconTile icon={heading.icon} tone={heading.tone} size="small" />
          <View>
            <Text variant="label">{heading.title}</Text>
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: { flexGrow: 1, flexBasis: '40%', gap: 10, padding: SPACING.md },
});
