import type { PermissionFixes } from '@/hooks/settings/usePermissionFixes';
import type { LocationPermission } from '@/platform/location';
import type { TrackingState } from '@/services/tracking/TrackingService';

export const LOCATION_RATIONALE =
  'Readback shares your location with your team and command so they can find you, even when the app is closed.';

export interface LocationProblem {
  message: string;
  tone: 'attention' | 'danger';
  fix: keyof PermissionFixes;
}

/** What stops or limits sharing, worst first. While sharing is off, only a refusal is reported. */
export function listLocationProblems(
  { status }: TrackingState,
  permission: LocationPermission | null,
): LocationProblem[] {
  if (permission?.access === 'denied' || status === 'needsPermission') {
    const message = 'Readback is not allowed to use your location, so your team can’t see you.';
    return [{ message, tone: status === 'off' ? 'attention' : 'danger', fix: 'location' }];
  }
  if (status === 'off') return [];

  const problems: LocationProblem[] = [];
  if (status === 'locationServiceOff') {
    const message = 'Location is switched off on this phone.';
    problems.push({ message, tone: 'danger', fix: 'locationService' });
  }
  if (status === 'startFailed') {
    const message = 'Sharing could not start. Check Readback’s location access.';
    problems.push({ message, tone: 'danger', fix: 'appSettings' });
  }
  if (permission?.access === 'whileInUse') {
    const message = 'Tracking stops in the background. Allow location all the time.';
    problems.push({ message, tone: 'attention', fix: 'location' });
  }
  if (permission?.isPrecise === false) {
    const message = 'Your team sees only an approximate position. Turn on precise location.';
    problems.push({ message, tone: 'attention', fix: 'appSettings' });
  }
  return problems;
}
