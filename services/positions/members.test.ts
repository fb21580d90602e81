import { createResponder, createTrackingState, toTimestamp } from '@/dev/testing/mapFixtures';
import type { TrackingState } from '@/services/api/schema';
import { getAgeMs } from '@/services/format';
import { DAY_MS, MINUTE_MS } from '@/services/time/durations';

import { isApproximate, isBatteryLow } from './freshness';
import { createMember, listMembers, type Member } from './members';
import { selectOwnPosition } from './ownPosition';

const NOW_MS = Date.parse('2027-03-01T10:00:00Z');

function createMemberWithAge(ageMs: number, fields: Partial<TrackingState> = {}): Member {
  return createMember(
    createResponder('Ana'),
    { ...createTrackingState('Ana', NOW_MS - ageMs), ...fields },
    NOW_MS,
  );
}

describe('a member', () => {
  it.each([15, 60, 900] as const)(
    'at a %d s interval turns stale at twice that age',
    (intervalSec) => {
      const limitMs = 2 * intervalSec * 1000;

      expect(createMemberWithAge(limitMs - 1, { intervalSec })).toMatchObject({
        status: 'on',
        isStale: false,
      });
      expect(createMemberWithAge(limitMs, { intervalSec })).toMatchObject({
        status: 'stale',
        isStale: true,
      });
    },
  );

  it('has no map position after 24 hours, and keeps the time last seen', () => {
    expect(createMemberWithAge(DAY_MS).position).not.toBeNull();
    expect(createMemberWithAge(DAY_MS + 1)).toMatchObject({
      position: null,
      lastFix: { recordedAt: toTimestamp(NOW_MS - DAY_MS - 1) },
    });
  });

  it('is off, with a stale marker, some time after switching tracking off', () => {
    expect(createMemberWithAge(10 * MINUTE_MS, { enabled: false })).toMatchObject({
      status: 'off',
      isStale: true,
    });
  });

  it('is stale when tracking is on and no fix has arrived', () => {
    expect(createMemberWithAge(0, { position: null }).status).toBe('stale');
  });
});

describe('a fix', () => {
  it('never has a negative age', () => {
    expect(getAgeMs(toTimestamp(NOW_MS + MINUTE_MS), NOW_MS)).toBe(0);
  });

  it('is approximate when its accuracy is worse than 100 m', () => {
    expect([100, 101, null].map(isApproximate)).toEqual([false, true, false]);
  });

  it('has a low battery below 15%', () => {
    expect([0, 14, 15, null].map(isBatteryLow)).toEqual([true, true, false, false]);
  });
});

describe('listMembers', () => {
  it('leaves out the signed-in user, deactivated users and users without a tracking state', () => {
    const users = [
      createResponder('Own'),
      createResponder('Ana'),
      createResponder('Retired', { isActive: false }),
      createResponder('Hidden'),
    ];
    const states = ['Own', 'Ana', 'Retired'].map((id) => createTrackingState(id, NOW_MS));

    expect(listMembers(users, states, 'Own', NOW_MS).map(({ user }) => user.id)).toEqual(['Ana']);
  });
});

describe('selectOwnPosition', () => {
  const createFix = (ageMin: number) =>
    createTrackingState('Own', NOW_MS - ageMin * MINUTE_MS).position;

  it('keeps a live reading while the phone stands still', () => {
    const reading = createFix(90);

    expect(selectOwnPosition(reading, [], NOW_MS)).toBe(reading);
  });

  it('falls back to the newest earlier fix', () => {
    const newestFix = createFix(2);

    expect(selectOwnPosition(null, [createFix(9), newestFix, null], NOW_MS)).toBe(newestFix);
  });

  it('gives no position from a fix that is over 30 minutes old', () => {
    expect(selectOwnPosition(null, [createFix(31)], NOW_MS)).toBeNull();
  });
});
