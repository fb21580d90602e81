import { selectShareTarget } from './shareTarget';

const DIRECT = { id: 'direct', kind: 'direct', isMember: true };
const FORMER_TEAM = { id: 'former', kind: 'team', isMember: false };
const INCIDENT = { id: 'incident', kind: 'incident', isMember: true };
const CONVERSATIONS = [DIRECT, FORMER_TEAM, INCIDENT];

it('defaults to the first channel that the user is in', () => {
  expect(selectShareTarget(CONVERSATIONS, undefined)).toBe(INCIDENT);
});

it('uses a direct conversation that the user chose', () => {
  expect(selectShareTarget(CONVERSATIONS, 'direct')).toBe(DIRECT);
});

it('does not substitute another conversation for one that the user has left', () => {
  expect(selectShareTarget(CONVERSATIONS, 'former')).toBeUndefined();
});
