import type { Team, User } from '@/services/api/schema';
import { matchesSearch } from '@/services/format';

import type { TrackingStatus } from './freshness';
import type { Member } from './members';

export interface RosterSection {
  id: string;
  title: string;
  /** The members that match the search. */
  members: Member[];
  /** Both counts ignore the search. */
  trackingCount: number;
  memberCount: number;
}

const STATUS_ORDER: TrackingStatus[] = ['stale', 'on', 'off'];
const { compare: compareNames } = new Intl.Collator(undefined, { numeric: true });

function compareMembers(left: Member, right: Member): number {
  return (
    STATUS_ORDER.indexOf(left.status) - STATUS_ORDER.indexOf(right.status) ||
    compareNames(left.user.displayName, right.user.displayName)
  );
}

function createSection(id: string, title: string, members: Member[]): RosterSection {
  return {
    id,
    title,
    members: members.sort(compareMembers),
    trackingCount: members.filter(({ status }) => status === 'on').length,
    memberCount: members.length,
  };
}

/** The user's own teams first, the smallest at the top: a crew comes before its whole shift. */
function sortTeams(teams: readonly Team[], ownUser: User): Team[] {
  const getRank = (team: Team): number =>
    team.memberIds.includes(ownUser.id) ? team.memberIds.length : Number.MAX_SAFE_INTEGER;
  return [...teams].sort(
    (left, right) => getRank(left) - getRank(right) || compareNames(left.name, right.name),
  );
}

/**
 * Command sees every team. A responder sees their own teams, and then the people who are visible
 * only because they share an incident.
 */
export function buildRoster(
  members: readonly Member[],
  teams: readonly Team[],
  ownUser: User,
): RosterSection[] {
  const isResponder = ownUser.role === 'responder';
  const listedTeams = teams.filter((team) => !isResponder || team.memberIds.includes(ownUser.id));
  const membersById = new Map(members.map((member) => [member.user.id, member]));
  const listedIds = new Set(listedTeams.flatMap((team) => team.memberIds));

  const teamSections = sortTeams(listedTeams, ownUser).map((team) =>
    createSection(
      team.id,
      team.name,
      team.memberIds.flatMap((id) => membersById.get(id) ?? []),
    ),
  );
  const otherSection = createSection(
    'other',
    isResponder ? 'On your incidents' : 'No team',
    members.filter(({ user }) => !listedIds.has(user.id)),
  );
  return [...teamSections, otherSection].filter(({ memberCount }) => memberCount > 0);
}

/** Keeps the members whose name or unit matches `query`, each in the first section that has them. */
export function searchRoster(sections: RosterSection[], query: string): RosterSection[] {
  if (query.trim() === '') return sections;

  const foundIds = new Set<string>();
  return sections.flatMap((section) => {
    const members = section.members.filter(
      ({ user }) => !foundIds.has(user.id) && matchesSearch(query, [user.displayName, user.unit]),
    );
    for (const { user } of members) foundIds.add(user.id);
    return members.length > 0 ? [{ ...section, members }] : [];
  });
}
