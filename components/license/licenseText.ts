import type { LicenseType } from '@/services/api/schema';
import { countCalendarDays, formatCount, formatTime } from '@/services/format';
import type { LicenseWarning } from '@/services/license/licenseRules';

export const LICENSE_TYPE_LABELS: Record<LicenseType, string> = {
  annual: 'Annual',
  pilot: 'Pilot',
};

const WARNING_SUBJECTS: Record<LicenseType, string> = {
  annual: 'Annual license expires',
  pilot: 'Pilot license ends',
};

export function describeLicenseWarning(warning: LicenseWarning, nowMs: number): string {
  const subject = WARNING_SUBJECTS[warning.type];
  if (!warning.isLastDay) return `${subject} in ${formatCount(warning.daysLeft, 'day')}`;
  const day = countCalendarDays(nowMs, warning.expiresAt) === 0 ? 'today' : 'tomorrow';
  return `${subject} ${day} at ${formatTime(warning.expiresAt)}`;
}
