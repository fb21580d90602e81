import Ionicons from '@expo/vector-icons/Ionicons';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { memo, useEffect, type ComponentProps, type ReactElement } from 'react';

import { ErrorBoundary } from '@/components/errors/ErrorBoundary';
import { StorageErrorScreen } from '@/components/errors/StorageErrorScreen';
import { fonts } from '@/constants/theme';
import { usePlatform } from '@/contexts/AppContext';
import { useSessionState } from '@/hooks/session/useSession';

const FONT_SOURCES = {
  [fonts.regular]: Poppins_400Regular,
  [fonts.medium]: Poppins_500Medium,
  [fonts.semiBold]: Poppins_600SemiBold,
  [fonts.bold]: Poppins_700Bold,
  ...Ionicons.font,
};

// Each render of ExpoRoot rebuilds the route components, which remounts every open screen.
const StableExpoRoot = memo(ExpoRoot);

interface AppRootProps {
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

/** Keeps the splash screen up until the session is known, so that no guard decides too early. */
export function AppRoot({ routes }: AppRootProps): ReactElement | null {
  const { crashReporter } = usePlatform();
  const { status } = useSessionState();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'starting';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      <ErrorBoundary crashReporter={crashReporter}>
        {status === 'storageError' ? <StorageErrorScreen /> : <StableExpoRoot context={routes} />}
      </ErrorBoundary>
      <StatusBar style="light" />
    </>
  );
}
