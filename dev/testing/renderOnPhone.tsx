import { AppProviders } from '@/contexts/AppProviders';
import { createQueryClient } from '@/contexts/createQueryClient';
import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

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

export function pressControl(label: string): Promise<void> {
  return applyChange(() => fireEvent.press(screen.getByLabelText(label)));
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
