import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Services } from '@/lib/services/services';

import { ServicesContext } from './contexts';
import { SettingsProvider } from './SettingsProvider';

/**
 * Every query reads local storage that only this app changes, so none expires or needs a network.
 * A result leaves memory with its screen, because it may hold a deleted or protected document's text.
 */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * Call it once per process. Android mounts the root again for each new activity, so the query
 * client, which holds the open library, is created outside the component.
 */
export function createAppProviders(services: Services): ComponentType<{ children: ReactNode }> {
  const queryClient = createQueryClient();
  return function AppProviders({ children }): ReactNode {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <SettingsProvider settingsStore={services.settingsStore}>
            <GestureHandlerRootView>
              <KeyboardProvider>{children}</KeyboardProvider>
            </GestureHandlerRootView>
          </SettingsProvider>
        </QueryClientProvider>
      </ServicesContext>
    );
  };
}
