import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { LoadingView } from '@/components/ui/LoadingView';
import { Screen } from '@/components/ui/Screen';
import { OpenLibraryContext } from '@/context/contexts';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { openLibrary } from '@/lib/documents/openLibrary';

import { RecoveryScreen } from './RecoveryScreen';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Keeps the splash screen until the fonts, the settings and the library are ready. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { isLoaded: areSettingsLoaded } = useSettings();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const library = useQuery({
    queryKey: ['startup'],
    queryFn: () => openLibrary(services),
    gcTime: Infinity,
    structuralSharing: false,
  });
  const canRender = areSettingsLoaded && (areFontsLoaded || fontError !== null);
  const isReady = canRender && library.isSuccess;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!canRender) return null;
  if (library.isError) return <RecoveryScreen error={library.error} retry={library.refetch} />;
  if (library.isPending) {
    return (
      <Screen>
        <LoadingView label="Opening your library" />
      </Screen>
    );
  }
  return <OpenLibraryContext value={library.data}>{children}</OpenLibraryContext>;
}
