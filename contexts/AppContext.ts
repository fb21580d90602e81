import { createContext, use } from 'react';

import type { Platform } from '@/platform';
import type { PlatformViews } from '@/platform/views';
import type { Services } from '@/services/createServices';

export interface AppDependencies {
  platform: Platform;
  views: PlatformViews;
  services: Services;
}

export const AppContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
  const dependencies = use(AppContext);
  if (!dependencies) throw new Error('AppContext has no value; render inside AppProviders');
  return dependencies;
}

export function usePlatform(): Platform {
  return useAppDependencies().platform;
}

export function useViews(): PlatformViews {
  return useAppDependencies().views;
}

export function useServices(): Services {
  return useAppDependencies().services;
}
