/// <reference types="expo/types/metro-require" />
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { AppRoot } from '@/components/navigation/AppRoot';
import { AppProviders } from '@/contexts/AppProviders';
import { createQueryClient } from '@/contexts/createQueryClient';
import type { Platform } from '@/platform';
import type { PlatformViews } from '@/platform/views';
import { createServices, type ServiceOverrides, type Services } from '@/services/createServices';

interface AppAdapters {
  platform: Platform;
  views: PlatformViews;
  overrides?: ServiceOverrides;
}

/**
 * Call it while the entry module is evaluated. The system can start the app for a background task
 * without mounting a component, so the services start here and not in React.
 */
export function registerApp({ platform, views, overrides }: AppAdapters): Services {
  const services = createServices(platform, overrides);
  const queryClient = createQueryClient(services, platform);
  const dependencies = { platform, views, services };
  void services.tasks.run('app.start', () => services.start());
  void services.tasks.run('app.holdSplashScreen', SplashScreen.preventAutoHideAsync);

  registerRootComponent(function App() {
    return (
      <AppProviders dependencies={dependencies} queryClient={queryClient}>
        <AppRoot routes={require.context('./app')} />
      </AppProviders>
    );
  });
  return services;
}
