import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

interface LabelledSize {
  label: string;
  size: string;
}

export function SizeComparison({ from, to }: Record<'from' | 'to', LabelledSize>): ReactNode {
  const { colors } = useTheme();
  return (
    <Card accessible aria-label={`${from.label}: ${from.size}. ${to.label}: ${to.size}`}>
      <Row>
        <View style={styles.column}>
          <Text variant="caption" color="textSecondary">
            {from.label}
          </Text>
          <Text variant="title">{from.size}</Text>
        </View>
        <Icon name="arrow-right" color={colors.textSecondary} />
        <View style={styles.column}>
          <Text variant="caption" color="textSecondary">
            {to.label}
          </Text>
          <Text variant="title" tone="green">
            {to.size}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, alignItems: 'center' } });
