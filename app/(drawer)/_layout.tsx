import { Drawer } from 'expo-router/drawer';
import type { ReactNode } from 'react';

export default function DrawerLayout(): ReactNode {
  return <Drawer screenOptions={{ headerShown: false }} />;
}
