import { listAlertObstacles } from './alertObstacles';

const READY_DEVICE = {
  locationPermission: { access: 'always' },
  notificationPermission: 'granted',
  isBatteryOptimized: false,
};

it.each([
  ['nothing on Android with tracking off', {}, 'off', true, []],
  ['nothing on an iPhone that tracks', {}, 'running', false, []],
  ['denied notifications', { notificationPermission: 'denied' }, 'off', true, ['notificationsOff']],
  ['battery optimization', { isBatteryOptimized: true }, 'off', true, ['batteryOptimization']],
  ['an iPhone that does not track', {}, 'off', false, ['trackingOff']],
  [
    'an iPhone that tracks only in use',
    { locationPermission: { access: 'whileInUse' } },
    'running',
    false,
    ['backgroundLocationOff'],
  ],
])(
  'reports %s',
  (_name, deviceFields, trackingStatus, hasBackgroundConnection, expectedObstacles) => {
    const device = { ...READY_DEVICE, ...deviceFields };

    expect(listAlertObstacles(device, trackingStatus, hasBackgroundConnection)).toEqual(
      expectedObstacles,
    );
  },
);
