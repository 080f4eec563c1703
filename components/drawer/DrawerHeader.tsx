import { useNavigation } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';
import type { ComponentProps, ReactNode } from 'react';

import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';

/** The header of a top-level screen: it opens the drawer instead of going back. */
export function DrawerHeader(props: ComponentProps<typeof Header>): ReactNode {
  const navigation = useNavigation();
  return (
    <Header
      {...props}
      navigationButton={
        <IconButton
          icon="menu"
          label="Open menu"
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      }
    />
  );
}
