import { Drawer } from 'expo-router/drawer';
import type { ReactNode } from 'react';

import { DrawerMenu } from '@/components/drawer/DrawerMenu';
import { useTheme } from '@/hooks/useTheme';

export const unstable_settings = { anchor: 'index' };

const DRAWER_WIDTH = 296;

export default function DrawerLayout(): ReactNode {
  const { colors } = useTheme();
  return (
    <Drawer
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        // A swipe from the edge is the system's back gesture.
        swipeEdgeWidth: 0,
        overlayColor: colors.scrim,
        drawerStyle: { width: DRAWER_WIDTH, backgroundColor: colors.background },
        sceneStyle: { backgroundColor: colors.background },
      }}
    />
  );
}
