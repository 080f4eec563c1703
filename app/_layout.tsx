import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { BackgroundTasks } from '@/components/startup/BackgroundTasks';
import { StartupGate } from '@/components/startup/StartupGate';
import { ToastHost } from '@/components/ui/ToastHost';
import { useStackOptions } from '@/hooks/useStackOptions';
import { useTheme } from '@/hooks/useTheme';

export { RecoveryScreen as ErrorBoundary } from '@/components/startup/RecoveryScreen';

/** Puts the library under a route that is opened directly, so that back has a destination. */
export const unstable_settings = { anchor: '(drawer)' };

void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const { colors, isDark } = useTheme();
  const stackOptions = useStackOptions();

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <StartupGate>
        <Stack
          screenOptions={({ route }) => ({
            ...stackOptions,
            // The document's own stack sets the orientation of each of its screens.
            orientation: route.name === 'document/[id]' ? undefined : 'portrait',
          })}
        />
        <BackgroundTasks />
        <ToastHost />
      </StartupGate>
    </>
  );
}
