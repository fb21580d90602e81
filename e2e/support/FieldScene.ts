import { test } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

import { HARBOR_AGENCY, createIntegration, type Person } from '@/dev/seed/agency';
import { offsetFromScene } from '@/dev/seed/scene';
import { ApiUser, callApi } from '@/dev/server/apiUser';
import type {
  Fix,
  Incident,
  IncidentReceiptList,
  IntervalSec,
  UnitStatus,
} from '@/services/api/schema';
import { MINUTE_MS } from '@/services/time/durations';

import type { TestServer } from './testServer';

/** An incident as a dispatch system posts it. */
export interface Call extends Partial<Omit<Incident, 'units' | 'notes'>> {
  externalId: string;
  title: string;
  units?: (string | { name: string; status: UnitStatus })[];
  notes?: (string | { text: string; createdAt: string })[];
}

interface MemberPosition extends Partial<Fix> {
  northM: number;
  eastM: number;
  ageMs?: number;
  intervalSec?: IntervalSec;
}

export const STRUCTURE_FIRE: Call = {
  externalId: 'F27-00412',
  title: 'Structure fire',
  priority: 'critical',
  address: '418 Pier St',
  ...offsetFromScene(240, 0),
  units: ['E7'],
};

export function getPastTimestamp(ageMin: number): string {
  return new Date(Date.now() - ageMin * MINUTE_MS).toISOString();
}

/** Puts members, vehicles and calls around the scene through the server's public routes. */
export class FieldScene {
  private readonly keys = new Map<string, string>();
  private readonly users = new Map<Person, ApiUser>();

  constructor(private readonly server: TestServer) {}

  async getUser(person: Person): Promise<ApiUser> {
    const user = this.users.get(person) ?? (await ApiUser.signIn(this.server, person));
    this.users.set(person, user);
    return user;
  }

  async placeMember(
    person: Person,
    { northM, eastM, ageMs = 0, intervalSec = 60, ...fix }: MemberPosition,
  ): Promise<void> {
    const user = await this.getUser(person);
    await user.call('PUT', '/tracking-config', { enabled: true, intervalSec });
    await user.sendFix({
      ...offsetFromScene(northM, eastM),
      recordedAt: new Date(Date.now() - ageMs).toISOString(),
      ...fix,
    });
  }

  async placeVehicle(unit: string, northM: number, eastM: number): Promise<void> {
    const position = {
      externalId: `AVL-${unit}`,
      unit,
      ...offsetFromScene(northM, eastM),
      speedMps: 11,
      heading: 20,
      recordedAt: getPastTimestamp(0),
    };
    await callApi(this.server, await this.getKey('fleet'), 'POST', '/integrations/positions', {
      positions: [position],
    });
  }

  /** Imports roster rows: email, name, role, unit, teams. */
  async importRoster(...rows: string[]): Promise<void> {
    const filePath = test.info().outputPath('roster.csv');
    await writeFile(filePath, ['email,name,role,unit,teams', ...rows].join('\n'));
    await this.server.runCli(`user import --agency ${HARBOR_AGENCY.code}`, filePath);
  }

  /** Returns the incident's id. */
  async postCall(call: Call): Promise<string> {
    const key = await this.getKey('dispatch');
    const { items } = await callApi<IncidentReceiptList>(
      this.server,
      key,
      'POST',
      '/integrations/incidents',
      call,
    );
    if (!items[0]) throw new Error(`call ${call.externalId} was ignored`);
    return items[0].id;
  }

  /** Creates the integration on first use. */
  async getKey(kind: 'dispatch' | 'fleet'): Promise<string> {
    const key = this.keys.get(kind) ?? (await createIntegration(this.server, kind));
    this.keys.set(kind, key);
    return key;
  }
}
