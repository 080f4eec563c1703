import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import type { Services } from '@/lib/services/services';

import { createAppProviders } from './createAppProviders';

/** Returns the app's root component. Each entry point passes its own services. */
export function createRoot(services: Services): ComponentType {
  const AppProviders = createAppProviders(services);
  return function Root(): ReactNode {
    return (
      <AppProviders>
        <ExpoRoot context={require.context('../app')} />
      </AppProviders>
    );
  };
}
