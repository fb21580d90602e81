import { notifyManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from '@/contexts/AppProviders';
import { createQueryClient } from '@/contexts/createQueryClient';

import { flushPromises } from '../fakes/clock';
import { fakeMapViews } from '../fakes/map';
import { fakeMediaViews } from '../fakes/media/views';
import type { TestPhone } from './TestPhone';

/** Runs `change`, then lets the services, the queries and React finish reacting to it. */
export function applyChange(change: () => unknown): Promise<void> {
  return act(async () => {
    await change();
    await flushPromises();
  });
}

/** Renders `element` inside the app's providers, on the services of `phone`. */
export async function renderOnPhone(phone: TestPhone, element: ReactElement): Promise<void> {
  // React Query's default scheduler is a timer, which would fire outside `act`.
  notifyManager.setScheduler(queueMicrotask);
  const { platform, services } = phone;
  const dependencies = { platform, services, views: { ...fakeMapViews, ...fakeMediaViews } };
  render(
    <AppProviders dependencies={dependencies} queryClient={createQueryClient(services, platform)}>
      {element}
    </AppProviders>,
  );
  await applyChange(flushPromises);
}
