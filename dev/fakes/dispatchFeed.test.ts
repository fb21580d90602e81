import { groupIncidents } from '@/services/incidents/grouping';

import { INCIDENT_ID } from '../testing/mapFixtures';

import { createFakeDispatchFeed } from './dispatchFeed';

const NOW_MS = Date.parse('2027-03-01T10:00:00Z');

it('has a sample incident for every section of the Incidents tab', async () => {
  const incidents = await createFakeDispatchFeed(() => NOW_MS).listIncidents();

  const groups = groupIncidents(incidents ?? [], 'E7', NOW_MS);

  expect(Object.values(groups).map((group) => group.length)).toEqual([1, 2, 1]);
});

it('applies a status to the user’s unit', async () => {
  const feed = createFakeDispatchFeed(() => NOW_MS);

  await feed.setUnitStatus(INCIDENT_ID, 'onScene');

  expect((await feed.getIncident(INCIDENT_ID))?.units[0]).toMatchObject({
    name: 'E7',
    status: 'onScene',
  });
});
