import { useDrawerStatus, type DrawerContentComponentProps } from 'expo-router/drawer';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppLogo } from '@/components/ui/AppLogo';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

const DESTINATIONS = [
  { routeName: 'index', label: 'Library', icon: 'file-document-multiple-outline' },
  { routeName: 'favourites', label: 'Favourites', icon: 'star-outline' },
  { routeName: 'tools', label: 'Tools', icon: 'view-grid-outline' },
  { routeName: 'settings', label: 'Settings', icon: 'cog-outline' },
] as const;

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps): ReactNode {
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const currentRouteName = state.routes[state.index]?.name;

  return (
    <ScrollView
      testID="drawer-menu"
      aria-hidden={!isOpen}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Row style={styles.section}>
        <AppLogo size={44} />
        <TitleBlock variant="title" title="Sheaf" subtitle="Scan, sign and protect" />
      </Row>
      <View style={styles.destinations}>
        {DESTINATIONS.map(({ routeName, label, icon }) => {
          const isCurrent = routeName === currentRouteName;
          return (
            <Touchable
              key={routeName}
              aria-label={label}
              aria-selected={isCurrent}
              onPress={() =>
                isCurrent ? navigation.closeDrawer() : navigation.navigate(routeName)
              }
              style={[styles.destination, isCurrent && { backgroundColor: tones.blue.tint }]}
            >
              <Icon name={icon} color={isCurrent ? colors.primaryText : colors.textSecondary} />
              <Text variant="label" color={isCurrent ? 'primaryText' : 'text'}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Row style={styles.section}>
        <Icon name="shield-check-outline" size={20} color={tones.teal.icon} />
        <Text variant="caption" color="textSecondary" style={styles.note}>
          No account and no cloud.
        </Text>
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.md },
  section: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xl },
  destinations: { flexGrow: 1, gap: SPACING.xs },
  destination: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
  },
  note: { flex: 1 },
});
