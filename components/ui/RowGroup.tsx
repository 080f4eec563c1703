import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

import { useCardStyle } from './Card';
import { Text } from './Text';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** One card of rows, with a divider between them. */
export function RowGroup({ title, children }: RowGroupProps): ReactNode {
  const { colors } = useTheme();
  const cardStyle = useCardStyle();
  const dividerStyle = { borderTopWidth: 1, borderColor: colors.border };
  return (
    <View style={styles.group}>
      {title ? (
        <Text variant="captionStrong" color="textSecondary" role="heading" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <View style={cardStyle}>
        {Children.map(Children.toArray(children), (child, index) => (
          <View style={index > 0 && dividerStyle}>{child}</View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs },
});
