import { useEffect, type ReactNode } from 'react';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorView } from '@/components/ui/ErrorView';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';

interface RecoveryScreenProps {
  error: unknown;
  retry(): void;
}

/** Replaces the whole app after an uncaught render error or a failed start-up. */
export function RecoveryScreen({ error, retry }: RecoveryScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen>
      <View style={{ height: insets.top }} />
      <ScrollBody>
        <ErrorView error={error} onRetry={retry} />
      </ScrollBody>
    </Screen>
  );
}
