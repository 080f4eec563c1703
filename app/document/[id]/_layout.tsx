import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { DocumentGate } from '@/components/document/DocumentGate';
import { DocumentSessionProvider } from '@/components/document/DocumentSessionProvider';
import { useTheme } from '@/hooks/useTheme';

export default function DocumentLayout(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <DocumentSessionProvider key={id} documentId={id}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.background },
          orientation: route.name === 'index' ? 'default' : 'portrait',
        })}
        screenLayout={({ route, children }) => (
          <DocumentGate routeName={route.name}>{children}</DocumentGate>
        )}
      />
    </DocumentSessionProvider>
  );
}
