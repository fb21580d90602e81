import type { DeviceStatus } from '../device/DeviceStatusService';
import type { TrackingStatus } from '../tracking/TrackingService';

/**
 * - `notificationsOff`: the permission is denied or has not been asked for.
 * - `batteryOptimization`: Android may cut the connection while the phone sleeps.
 * - `trackingOff`: iOS suspends the app in the background unless it tracks location.
 * - `backgroundLocationOff`: iOS tracks in the background only with "Always".
 */
export type AlertObstacle =
  'notificationsOff' | 'batteryOptimization' | 'trackingOff' | 'backgroundLocationOff';

/** What would keep an alert from arriving while the app is in the background, worst first. */
export function listAlertObstacles(
  device: DeviceStatus,
  trackingStatus: TrackingStatus,
  hasBackgroundConnection: boolean,
): AlertObstacle[] {
  const obstacles: AlertObstacle[] = [];
  if (device.notificationPermission !== null && device.notificationPermission !== 'granted') {
    obstacles.push('notificationsOff');
  }
  if (hasBackgroundConnection) {
    if (device.isBatteryOptimized) obstacles.push('batteryOptimization');
  } else if (trackingStatus !== 'running') {
    obstacles.push('trackingOff');
  } else if (device.locationPermission?.access !== 'always') {
    obstacles.push('backgroundLocationOff');
  }
  return obstacles;
}
