import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import type { CrashReporter } from '../crashReporter';
import type { LocationReading, LocationReadingsHandler, LocationSource } from '../location';
import type { Unsubscribe } from '../subscription';

import { getLocationPermission } from './locationPermission';
import { convertLocation } from './locationReadings';

type LocationTaskBody = TaskManager.TaskManagerTaskBody<{ locations: Location.LocationObject[] }>;

const LOCATION_TASK_NAME = 'readback-location';
const REDUCED_ACCURACY_MIN_INTERVAL_SEC = 300;
const WATCH_INTERVAL_MS = 2_000;
const FOREGROUND_SERVICE: Location.LocationTaskServiceOptions = {
  notificationTitle: 'Sharing your location',
  notificationBody: 'Your team and command can see where you are.',
  killServiceOnDestroy: false,
};

let handleLocationTask: ((body: LocationTaskBody) => Promise<void>) | undefined;

// The system unregisters a task that is not defined when the bundle has been evaluated.
TaskManager.defineTask(LOCATION_TASK_NAME, async (body: LocationTaskBody) => {
  await handleLocationTask?.(body);
});

function createTaskOptions(intervalSec: number): Location.LocationTaskOptions {
  // iOS ignores `timeInterval` and keeps the GPS on, so only a lower accuracy saves its battery.
  const isAccuracyReduced =
    Platform.OS === 'ios' && intervalSec >= REDUCED_ACCURACY_MIN_INTERVAL_SEC;
  return {
    accuracy: isAccuracyReduced ? Location.Accuracy.Balanced : Location.Accuracy.High,
    timeInterval: intervalSec * 1000,
    // With the defaults of these two, a motionless responder stops reporting.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    // Android refuses this option in the background, and needs background permission without it.
    // The connection service then keeps the app in the foreground state.
    ...(AppState.currentState === 'active' && { foregroundService: FOREGROUND_SERVICE }),
  };
}

function watchPosition(
  listener: (reading: LocationReading) => void,
  reportError: (error: unknown) => void,
): Unsubscribe {
  let isSubscribed = true;
  let subscription: Location.LocationSubscription | undefined;
  const options: Location.LocationOptions = {
    accuracy: Location.Accuracy.High,
    timeInterval: WATCH_INTERVAL_MS,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  };
  Location.watchPositionAsync(options, (location) => {
    const reading = convertLocation(location);
    if (reading && isSubscribed) listener(reading);
  }).then((startedSubscription) => {
    if (isSubscribed) subscription = startedSubscription;
    else startedSubscription.remove();
  }, reportError);

  return () => {
    isSubscribed = false;
    subscription?.remove();
    subscription = undefined;
  };
}

function createTaskHandler(
  handler: LocationReadingsHandler,
  crashReporter: CrashReporter,
): (body: LocationTaskBody) => Promise<void> {
  return async ({ data, error }) => {
    // iOS reports each moment without a GPS signal as an error, and keeps trying.
    if (error) return;
    try {
      await handler(data.locations.flatMap((location) => convertLocation(location) ?? []));
    } catch (handlerError) {
      crashReporter.reportError(handlerError, 'location.handleReadings');
    }
  };
}

export function createLocationSource(crashReporter: CrashReporter): LocationSource {
  return {
    getPermission: getLocationPermission,
    async requestForegroundPermission() {
      await Location.requestForegroundPermissionsAsync();
      return getLocationPermission();
    },
    async requestBackgroundPermission() {
      await Location.requestBackgroundPermissionsAsync();
      return getLocationPermission();
    },
    startUpdates: (intervalSec) =>
      Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, createTaskOptions(intervalSec)),
    async stopUpdates() {
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },
    setReadingsHandler(handler) {
      handleLocationTask = createTaskHandler(handler, crashReporter);
    },
    watchPosition: (listener) =>
      watchPosition(listener, (error) =>
        crashReporter.reportError(error, 'location.watchPosition'),
      ),
  };
}
