import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform, type AppStateStatus } from 'react-native';

import { flushPromises } from '@/dev/fakes/clock';

import { createLocationSource } from './location';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

// Read before any test runs, so that the task must have been defined at module scope.
const [[taskName, executeTask]] = jest.mocked(TaskManager.defineTask).mock.calls;
const expoLocation = jest.mocked(Location);
const reportError = jest.fn();
const source = createLocationSource({ reportError });

function createLocation(coords: object = {}, timestamp = 1_000): Location.LocationObject {
  const defaults = { latitude: 47.6, longitude: -122.3, accuracy: 8, heading: 90, speed: 1.4 };
  return { timestamp, coords: { ...defaults, altitude: null, altitudeAccuracy: null, ...coords } };
}

async function runTask(body: object, handler = jest.fn()): Promise<jest.Mock> {
  source.setReadingsHandler(handler);
  await executeTask({ error: null, ...body } as TaskManager.TaskManagerTaskBody);
  return handler;
}

async function getStartOptions(system: 'ios' | 'android', state: AppStateStatus, interval: number) {
  jest.replaceProperty(Platform, 'OS', system);
  AppState.currentState = state;
  await source.startUpdates(interval);
  return expoLocation.startLocationUpdatesAsync.mock.lastCall?.[1];
}

beforeEach(() => jest.clearAllMocks());

describe('the background task', () => {
  it('gives each reading of a batch its own whole-millisecond time', async () => {
    const locations = [createLocation({}, 1_000.4), createLocation({}, 31_000.6)];

    const handler = await runTask({ data: { locations } });

    expect(handler).toHaveBeenCalledWith([
      { lat: 47.6, lon: -122.3, accuracyM: 8, heading: 90, timestampMs: 1_000 },
      { lat: 47.6, lon: -122.3, accuracyM: 8, heading: 90, timestampMs: 31_001 },
    ]);
  });

  it.each([
    ['iOS', { heading: -1, speed: -1 }],
    ['Android', { heading: 0, speed: 0 }],
  ])('converts the unknown heading of %s to null', async (_system, coords) => {
    const handler = await runTask({ data: { locations: [createLocation(coords)] } });

    expect(handler).toHaveBeenCalledWith([expect.objectContaining({ heading: null })]);
  });

  it('drops a location with invalid coordinates', async () => {
    const handler = await runTask({ data: { locations: [createLocation({ accuracy: -1 })] } });

    expect(handler).toHaveBeenCalledWith([]);
  });

  it('ignores a loss of signal', async () => {
    const handler = await runTask({ data: null, error: { code: 0, message: 'unknown location' } });

    expect(handler).not.toHaveBeenCalled();
    expect(reportError).not.toHaveBeenCalled();
  });

  it('reports a failure of the handler', async () => {
    const error = new Error('database is locked');

    await runTask({ data: { locations: [createLocation()] } }, jest.fn().mockRejectedValue(error));

    expect(reportError).toHaveBeenCalledWith(error, 'location.handleReadings');
  });
});

describe('updates', () => {
  it('continue for a motionless responder', async () => {
    expect(await getStartOptions('android', 'active', 30)).toMatchObject({
      timeInterval: 30_000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
    });
  });

  it('use the foreground service in the foreground, which while-in-use access needs', async () => {
    expect(await getStartOptions('android', 'active', 30)).toHaveProperty('foregroundService');
  });

  it('change from the background without the option that Android refuses there', async () => {
    const options = await getStartOptions('android', 'background', 15);

    expect(options).not.toHaveProperty('foregroundService');
  });

  it.each([
    ['ios', 60, Location.Accuracy.High],
    ['ios', 300, Location.Accuracy.Balanced],
    ['android', 900, Location.Accuracy.High],
  ] as const)('on %s at %d s use accuracy %d', async (system, intervalSec, accuracy) => {
    expect(await getStartOptions(system, 'active', intervalSec)).toMatchObject({ accuracy });
  });

  it.each([
    [true, [[taskName]]],
    [false, []],
  ])('are stopped only if started: %s', async (hasStarted, expectedCalls) => {
    expoLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

    await source.stopUpdates();

    expect(expoLocation.stopLocationUpdatesAsync.mock.calls).toEqual(expectedCalls);
  });
});

describe('the permission', () => {
  const granted = { status: 'granted', granted: true, canAskAgain: true };
  const blocked = { status: 'denied', granted: false, canAskAgain: false };
  const undetermined = { status: 'undetermined', granted: false, canAskAgain: true };

  it.each([
    [{ access: 'undetermined', canAskAgain: true }, undetermined, undetermined],
    [{ access: 'denied', canAskAgain: false }, blocked, undetermined],
    [{ access: 'whileInUse', canAskAgain: false }, granted, blocked],
    [{ access: 'always', isPrecise: true }, { ...granted, ios: { accuracy: 'full' } }, granted],
    [{ isPrecise: false }, { ...granted, ios: { accuracy: 'reduced' } }, granted],
    [{ isPrecise: true }, { ...granted, android: { accuracy: 'fine' } }, granted],
    [{ isPrecise: false }, { ...granted, android: { accuracy: 'coarse' } }, granted],
  ])('is %j', async (expectedPermission, foreground, background) => {
    expoLocation.getForegroundPermissionsAsync.mockResolvedValue(foreground as never);
    expoLocation.getBackgroundPermissionsAsync.mockResolvedValue(background as never);

    expect(await source.getPermission()).toMatchObject(expectedPermission);
  });
});

it('removes a position watch that was cancelled before it started', async () => {
  const remove = jest.fn();
  expoLocation.watchPositionAsync.mockResolvedValue({ remove });

  const unsubscribe = source.watchPosition(jest.fn());
  unsubscribe();
  await flushPromises();

  expect(remove).toHaveBeenCalledTimes(1);
});
