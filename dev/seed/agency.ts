import type { LicenseStatus, LicenseType } from '@/services/api/schema';
import { DAY_MS } from '@/services/time/durations';
import path from 'node:path';

import type { DevServer } from '../server/startDevServer';

const ROSTER_PATH = path.join(__dirname, 'roster.csv');

/** The people in roster.csv. */
export const EMAILS = {
  rivera: 'a.rivera@harbor.example',
  okafor: 's.okafor@harbor.example',
  mehta: 'p.mehta@harbor.example',
  brandt: 'j.brandt@harbor.example',
  novak: 'l.novak@harbor.example',
  cho: 'd.cho@harbor.example',
  ward: 't.ward@harbor.example',
  kato: 'i.kato@harbor.example',
  munoz: 'j.munoz@harbor.example',
  haddad: 'r.haddad@harbor.example',
  osei: 'm.osei@harbor.example',
} as const;

export type Person = keyof typeof EMAILS;

export interface SeedLicense {
  type: LicenseType;
  status: LicenseStatus;
  /** Negative for a date in the past. Fractions are allowed. */
  daysLeft: number;
}

export interface SeedAgency {
  code: string;
  name: string;
  license: SeedLicense | null;
}

export const HARBOR_AGENCY: SeedAgency = {
  code: 'HARBOR',
  name: 'Harbor County Fire',
  license: { type: 'annual', status: 'active', daysLeft: 262 },
};

/** One agency for each license state. All have the same roster. */
export const SEED_AGENCIES: SeedAgency[] = [
  HARBOR_AGENCY,
  {
    code: 'PILOT',
    name: 'Cedar Point Rescue',
    license: { type: 'pilot', status: 'active', daysLeft: 9 },
  },
  {
    code: 'EXPIRED',
    name: 'Mill Creek Fire',
    license: { type: 'pilot', status: 'active', daysLeft: -1 },
  },
  {
    code: 'SUSPENDED',
    name: 'Alder Valley EMS',
    license: { type: 'annual', status: 'suspended', daysLeft: 120 },
  },
  { code: 'UNLICENSED', name: 'North Ridge Fire', license: null },
];

export async function setLicense(
  server: DevServer,
  agencyCode: string,
  license: SeedLicense,
): Promise<void> {
  const expiresAt = new Date(Date.now() + license.daysLeft * DAY_MS).toISOString();
  await server.runCli(
    `license set --agency ${agencyCode} --type ${license.type} --status ${license.status} --expires-at ${expiresAt}`,
  );
}

export async function createAgency(server: DevServer, agency: SeedAgency): Promise<void> {
  await server.runCli(`agency create --code ${agency.code} --name`, agency.name);
  if (agency.license) await setLicense(server, agency.code, agency.license);
  await server.runCli(`user import --agency ${agency.code}`, ROSTER_PATH);
}

/** Creates HARBOR's integration of `kind`, or gives the existing one a new key. Returns the key. */
export async function createIntegration(
  server: DevServer,
  kind: 'dispatch' | 'fleet',
  name = kind === 'dispatch' ? 'Dispatch' : 'Fleet',
): Promise<string> {
  const options = `--agency ${HARBOR_AGENCY.code} --json`;
  const integrations = JSON.parse(await server.runCli(`integration list ${options}`)) as {
    name: string;
  }[];
  const isExisting = integrations.some((integration) => integration.name === name);
  const command = isExisting ? 'integration rotate-key' : `integration create --kind ${kind}`;
  return (JSON.parse(await server.runCli(`${command} ${options} --name`, name)) as { key: string })
    .key;
}

/** Creates each agency that is missing, so that a restart keeps what the developer has changed. */
export async function seedAgencies(server: DevServer): Promise<void> {
  const existingAgencies = JSON.parse(await server.runCli('agency list --json')) as {
    code: string;
  }[];
  for (const agency of SEED_AGENCIES) {
    if (!existingAgencies.some(({ code }) => code === agency.code))
      await createAgency(server, agency);
  }
}
