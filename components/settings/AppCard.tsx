import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import appConfig from '@/app.json';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

export function AppCard(): ReactNode {
  const { colors } = useTheme();
  return (
    <Row accessible gap={SPACING.lg} style={[styles.card, { backgroundColor: colors.primary }]}>
      <View style={[styles.logo, { backgroundColor: `${colors.onPrimary}33` }]}>
        <Icon name="file-document-multiple" size={30} color={colors.onPrimary} />
      </View>
      <View style={styles.labels}>
        <Text variant="heading" color="onPrimary">
          {appConfig.expo.name}
        </Text>
        <Text variant="caption" color="onPrimary">
          Version {appConfig.expo.version} · Works offline
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.md },
  logo: { padding: 11, borderRadius: RADIUS.md },
  labels: { flex: 1 },
});
