import type { AlertObstacle } from '@/services/alerts/alertObstacles';

export const OBSTACLE_MESSAGES: Record<AlertObstacle, string> = {
  notificationsOff: 'Notifications are off, so alerts can’t reach you.',
  batteryOptimization: 'Battery optimization can hold back alerts.',
  trackingOff: 'With the app closed, alerts arrive only while you share your location.',
  backgroundLocationOff: 'With the app closed, alerts arrive only if location is always allowed.',
};
