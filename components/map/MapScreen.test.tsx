import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { AppContext } from '@/contexts/AppContext';
import { createQueryClient } from '@/contexts/createQueryClient';
import { createJsonResponse } from '@/dev/inMemoryServer/http';
import { createTrackingState } from '@/dev/testing/mapFixtures';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { MapCanvasProps, MapMarkerProps } from '@/platform/map';
import type { PlatformViews } from '@/platform/views';

import { MapScreen } from './MapScreen';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));
jest.mock('expo-router', () => {
  const { useEffect } = require('react');
  const router = {};
  return {
    useRouter: () => router,
    useLocalSearchParams: () => ({}),
    useFocusEffect: (effect: () => void) => useEffect(effect, [effect]),
  };
});

let agency: TestAgency;
let renderedMarkers: string[];

const views = {
  MapCanvas: ({ children }: MapCanvasProps) => <View>{children}</View>,
  MapMarker({ accessibilityLabel, lat }: MapMarkerProps) {
    renderedMarkers.push(accessibilityLabel);
    return <View testID={`${accessibilityLabel} at ${lat}`} />;
  },
} as PlatformViews;

beforeEach(async () => {
  agency = new TestAgency();
  const nowMs = agency.clock.getTimeMs();
  const items = [
    createTrackingState(agency.marcus.id, nowMs - 1000, { lat: 47.6 }),
    {
      ...createTrackingState(agency.server.addUser('Ines Duarte').id, nowMs, { lat: 47.62 }),
      intervalSec: 900,
    },
  ];
  agency.server.setRoute('GET /tracking-states', () =>
    createJsonResponse({ items, nextCursor: null }),
  );
  const { platform, services } = await agency.signInPhone(agency.dana);

  renderedMarkers = [];
  render(
    <QueryClientProvider client={createQueryClient(services, platform)}>
      <AppContext value={{ platform, services, views }}>
        <MapScreen />
      </AppContext>
    </QueryClientProvider>,
  );
  fireEvent(screen.getByTestId('map-banners'), 'layout', {
    nativeEvent: { layout: { height: 0 } },
  });
  await screen.findByTestId('Marcus Reyes at 47.6');
  await screen.findByTestId('Ines Duarte at 47.62');
  renderedMarkers = [];
});

afterEach(() => agency.close());

it('renders only the marker that moved after a position update', async () => {
  const trackingStates = [
    createTrackingState(agency.marcus.id, agency.clock.getTimeMs(), { lat: 47.601 }),
  ];

  agency.server.events.broadcastFrame({ type: 'positions', trackingStates, vehicles: [] });

  await screen.findByTestId('Marcus Reyes at 47.601');
  expect(renderedMarkers).toEqual(['Marcus Reyes']);
});

it('renders only the marker that turned stale as time passes', async () => {
  await act(() => agency.clock.advanceTime(120_000));

  await waitFor(() => expect(renderedMarkers).toEqual(['Marcus Reyes, stale, 2 min old']));
});
