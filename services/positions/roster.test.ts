import { createResponder } from '@/dev/testing/mapFixtures';
import type { Team } from '@/services/api/schema';

import type { TrackingStatus } from './freshness';
import type { Member } from './members';
import { buildRoster, type RosterSection, searchRoster } from './roster';

const OWN_USER = createResponder('Own');

function createRosterMember(name: string, status: TrackingStatus, unit = 'E7'): Member {
  return {
    user: createResponder(name, { unit }),
    status,
    lastFix: null,
    position: null,
    isStale: false,
  };
}

function createTeam(name: string, memberIds: string[]): Team {
  return { id: name, name, memberIds, conversationId: name };
}

function listNames(sections: RosterSection[]): string[][] {
  return sections.map(({ title, members }) => [
    title,
    ...members.map(({ user }) => user.displayName),
  ]);
}

const MEMBERS = [
  createRosterMember('Abe', 'off'),
  createRosterMember('Bea', 'on'),
  createRosterMember('Zoë Müller', 'stale'),
  createRosterMember('Cal', 'on', 'M12'),
  createRosterMember('Dov', 'on', 'L3'),
];
const TEAMS = [
  createTeam('A Shift', ['Own', 'Abe', 'Bea', 'Zoë Müller', 'Cal']),
  createTeam('Engine', ['Own', 'Abe', 'Bea', 'Zoë Müller']),
  createTeam('Ladder', ['Dov', 'Hidden']),
];
const ROSTER = buildRoster(MEMBERS, TEAMS, OWN_USER);

describe('buildRoster', () => {
  it('lists stale members first and members who are off last', () => {
    expect(listNames(ROSTER)[0]).toEqual(['Engine', 'Zoë Müller', 'Bea', 'Abe']);
  });

  it('counts only members with a fresh fix as tracking', () => {
    expect(ROSTER[0]).toMatchObject({ trackingCount: 1, memberCount: 3 });
  });

  it('shows a responder their crew, their shift, then people on a shared incident', () => {
    expect(ROSTER.map(({ title }) => title)).toEqual(['Engine', 'A Shift', 'On your incidents']);
  });

  it('shows a commander every team', () => {
    const sections = buildRoster(MEMBERS, TEAMS, { ...OWN_USER, role: 'commander' });

    expect(sections.map(({ title }) => title)).toEqual(['Engine', 'A Shift', 'Ladder']);
  });
});

describe('searchRoster', () => {
  it('finds a name once, ignoring case and accents', () => {
    expect(listNames(searchRoster(ROSTER, ' zoe MULLER'))).toEqual([['Engine', 'Zoë Müller']]);
  });

  it('finds a unit', () => {
    expect(listNames(searchRoster(ROSTER, 'm12'))).toEqual([['A Shift', 'Cal']]);
  });
});
