import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';

import {
  formatAge,
  formatCompactAge,
  formatDay,
  formatInterval,
  getInitials,
  getShortName,
  matchesSearch,
} from '.';

const NOW_MS = new Date(2027, 0, 11, 0, 30).getTime();

it.each([
  [-HOUR_MS, 'just now'],
  [9_999, 'just now'],
  [10_000, '10 s ago'],
  [MINUTE_MS, '1 min ago'],
  [HOUR_MS - 1, '59 min ago'],
  [DAY_MS, '1 d ago'],
])('formats an age of %d ms as "%s"', (ageMs, expectedText) => {
  expect(formatAge(NOW_MS - ageMs, NOW_MS)).toBe(expectedText);
});

it('gives the year in a list age of a week or more', () => {
  expect(formatCompactAge(NOW_MS - 7 * DAY_MS, NOW_MS)).toContain('2027');
});

it('starts a new day at local midnight, not after 24 hours', () => {
  expect(formatDay(NOW_MS - HOUR_MS, NOW_MS)).toBe('Yesterday');
});

it('formats the tracking intervals', () => {
  expect([15, 60, 300].map(formatInterval)).toEqual(['15 s', '60 s', '5 min']);
});

it.each([
  ['Ana de la Cruz', 'AC'],
  [' dispatch ', 'D'],
  ['𠮷田 太郎', '𠮷太'],
  ['', ''],
])('takes the initials of "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it.each(['Dana Cho', 'Cho, Dana', 'Dana Cho III', 'Dana Cho, Jr.'])(
  'shortens "%s" to the family name',
  (name) => {
    expect(getShortName(name)).toBe('Cho');
  },
);

it.each([
  ['munoz', true],
  [' l3 JOSE ', true],
  ['jose e7', false],
  ['.*', false],
])('matches the search "%s": %s', (query, isExpectedMatch) => {
  expect(matchesSearch(query, ['José Muñoz', 'L3'])).toBe(isExpectedMatch);
});
