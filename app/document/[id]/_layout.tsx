import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DocumentGate } from '@/components/document/DocumentGate';
import { DocumentSessionProvider } from '@/components/document/DocumentSessionProvider';
import { useStackOptions } from '@/hooks/useStackOptions';

export default function DocumentLayout(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  const stackOptions = useStackOptions();

  return (
    <DocumentSessionProvider key={id} documentId={id}>
      <Stack
        screenOptions={({ route }) => ({
          ...stackOptions,
          orientation: route.name === 'index' ? 'default' : 'portrait',
        })}
        screenLayout={({ route, children }) => (
          <DocumentGate routeName={route.name}>{children}</DocumentGate>
        )}
      />
    </DocumentSessionProvider>
  );
}
