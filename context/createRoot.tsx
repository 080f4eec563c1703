import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import type { Services } from '@/lib/services/services';

import { AppProviders } from './AppProviders';

/** Returns the app's root component. Each entry point passes its own services. */
export function createRoot(services: Services): ComponentType {
  return function Root(): ReactNode {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={require.context('../app')} />
      </AppProviders>
    );
  };
}
