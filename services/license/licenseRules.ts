import type { License, LicenseStatus, LicenseType } from '../api/schema';
import { DAY_MS } from '../time/durations';

const WARNING_PERIOD_MS = 14 * DAY_MS;

export interface LicenseWarning {
  type: LicenseType;
  expiresAt: string;
  /** Rounded up: from 14 down to 1. */
  daysLeft: number;
  /** True in the last 24 hours, when the banner gives the exact time. */
  isLastDay: boolean;
}

/** A license past its date reads as expired, whatever status was stored. */
export function getLicenseStatus(
  license: License | null,
  nowMs: number,
): LicenseStatus | 'missing' {
  if (!license) {
    return 'missing';
  }
  return Date.parse(license.expiresAt) <= nowMs ? 'expired' : license.status;
}

export function isLicenseValid(license: License | null, nowMs: number): boolean {
  return getLicenseStatus(license, nowMs) === 'active';
}

/** Null unless the license is valid and expires within 14 days. */
export function getLicenseWarning(license: License | null, nowMs: number): LicenseWarning | null {
  if (!license || !isLicenseValid(license, nowMs)) {
    return null;
  }
  const remainingMs = Date.parse(license.expiresAt) - nowMs;
  if (remainingMs > WARNING_PERIOD_MS) {
    return null;
  }
  const daysLeft = Math.ceil(remainingMs / DAY_MS);
  return { type: license.type, expiresAt: license.expiresAt, daysLeft, isLastDay: daysLeft === 1 };
}
