import type { LocalNotification } from '@/platform/notifications';
import type { WatchAlert } from '@/platform/watchLink';

import type { HrAlert, HrAlertKind } from '../api/schema';

export const OWN_ALERT_NOTIFICATION_ID = 'heartRate';

export const HEART_RATE_ALERT_TITLES: Record<HrAlertKind, string> = {
  high: 'High heart rate',
  low: 'Low heart rate',
  noSignal: 'No heart rate signal',
};

export const WATCH_ALERT_KINDS: Record<HrAlertKind, WatchAlert['kind']> = {
  high: 'hrHigh',
  low: 'hrLow',
  noSignal: 'hrNoSignal',
};

export function describeHeartRateAlert({ kind, bpm }: Pick<HrAlert, 'kind' | 'bpm'>): string {
  return kind === 'noSignal' ? 'No reading for 2 minutes.' : `${bpm} bpm for 30 seconds.`;
}

export function getCommandNotificationId(alertId: string): string {
  return `heartRate:${alertId}`;
}

export function createOwnNotification(alert: Pick<HrAlert, 'kind' | 'bpm'>): LocalNotification {
  return {
    id: OWN_ALERT_NOTIFICATION_ID,
    channel: 'urgent',
    title: HEART_RATE_ALERT_TITLES[alert.kind],
    body: `${describeHeartRateAlert(alert)} Command is being alerted.`,
  };
}

export function createCommandNotification(alert: HrAlert, wearerName: string): LocalNotification {
  return {
    id: getCommandNotificationId(alert.id),
    channel: 'urgent',
    title: HEART_RATE_ALERT_TITLES[alert.kind],
    body: `${wearerName}: ${describeHeartRateAlert(alert)}`,
  };
}
