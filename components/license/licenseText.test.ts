import type { LicenseType } from '@/services/api/schema';
import { getLicenseWarning } from '@/services/license/licenseRules';

import { describeLicenseWarning } from './licenseText';

const NOW = new Date(2027, 0, 11, 9, 0);

it.each<[LicenseType, Date, RegExp]>([
  ['pilot', new Date(2027, 0, 20, 9, 0), /^Pilot license ends in 9 days$/],
  ['annual', new Date(2027, 0, 25, 9, 0), /^Annual license expires in 14 days$/],
  ['annual', new Date(2027, 0, 11, 11, 30), /^Annual license expires today at 11:30/],
  ['pilot', new Date(2027, 0, 12, 8, 15), /^Pilot license ends tomorrow at 0?8:15/],
])('describes a %s license that expires at %s', (type, expiry, expectedText) => {
  const license = {
    agencyId: 'a',
    type,
    status: 'active',
    expiresAt: expiry.toISOString(),
  } as const;

  const warning = getLicenseWarning(license, NOW.getTime());

  expect(describeLicenseWarning(warning!, NOW.getTime())).toMatch(expectedText);
});
