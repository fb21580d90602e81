import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { createSystemSettings } from './systemSettings';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{}]) }));

it.each([
  ['us', 'imperial'],
  ['uk', 'imperial'],
  ['metric', 'metric'],
  [null, 'metric'],
])('maps the measurement system %s to %s', (measurementSystem, expectedSystem) => {
  jest.mocked(getLocales).mockReturnValueOnce([{ measurementSystem }] as never);

  expect(createSystemSettings().measurementSystem).toBe(expectedSystem);
});

it("opens the phone's location switch on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createSystemSettings().openLocationSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

it("opens the app's settings on iOS, which has no link to that switch", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createSystemSettings().openLocationSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
