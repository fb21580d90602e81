import type { License } from '../api/schema';
import { DAY_MS } from '../time/durations';

import { getLicenseStatus, getLicenseWarning } from './licenseRules';

const license: License = {
  agencyId: 'a-17',
  type: 'pilot',
  status: 'active',
  expiresAt: '2027-09-30T00:00:00Z',
};
const expiryMs = Date.parse(license.expiresAt);

describe('getLicenseStatus', () => {
  it.each([
    ['active 1 ms before expiresAt', license, expiryMs - 1, 'active'],
    ['expired exactly at expiresAt', license, expiryMs, 'expired'],
    ['expired when stored so, before its date', { ...license, status: 'expired' }, 0, 'expired'],
    ['suspended', { ...license, status: 'suspended' }, 0, 'suspended'],
    ['missing', null, 0, 'missing'],
  ] as const)('is %s', (_name, storedLicense, nowMs, expectedStatus) => {
    expect(getLicenseStatus(storedLicense, nowMs)).toBe(expectedStatus);
  });
});

describe('getLicenseWarning', () => {
  it.each([14 * DAY_MS + 1, 0])('is null with %i ms left', (remainingMs) => {
    expect(getLicenseWarning(license, expiryMs - remainingMs)).toBeNull();
  });

  it.each([
    [14 * DAY_MS, 14, false],
    [DAY_MS + 1, 2, false],
    [DAY_MS, 1, true],
    [1, 1, true],
  ])('with %i ms left has daysLeft %i and isLastDay %s', (remainingMs, daysLeft, isLastDay) => {
    expect(getLicenseWarning(license, expiryMs - remainingMs)).toMatchObject({
      type: 'pilot',
      daysLeft,
      isLastDay,
    });
  });

  it('is null for a suspended license', () => {
    expect(getLicenseWarning({ ...license, status: 'suspended' }, expiryMs - 1)).toBeNull();
  });
});
