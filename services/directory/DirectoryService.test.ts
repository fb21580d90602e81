import { flushPromises } from '@/dev/fakes/clock';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { TestPhone } from '@/dev/testing/TestPhone';

let agency: TestAgency;
let phone: TestPhone;

beforeEach(async () => {
  agency = new TestAgency();
  phone = await agency.signInPhone(agency.dana);
});

afterEach(() => agency.close());

it('lists a new user live, in alphabetical order', async () => {
  agency.server.addUser('Émile Fournier');
  await flushPromises();

  const users = await phone.services.directory.listUsers();

  expect(users.map(({ displayName }) => displayName)).toEqual([
    'Dana Whitfield',
    'Émile Fournier',
    'Marcus Reyes',
  ]);
});

it("applies a change of the user's own role to the session", async () => {
  agency.server.events.appendEvent({
    type: 'user.updated',
    data: { ...agency.dana, role: 'commander' },
  });
  await flushPromises();

  expect(phone.services.session.getState()).toMatchObject({ user: { role: 'commander' } });
});

it('keeps the later of two changes to a team in one batch', async () => {
  const team = { id: crypto.randomUUID(), memberIds: [], conversationId: agency.channelId };
  agency.server.events.appendEvent({ type: 'team.updated', data: { ...team, name: 'Engine 7' } });
  agency.server.events.appendEvent({ type: 'team.updated', data: { ...team, name: 'Engine 9' } });
  await flushPromises();

  expect(await phone.services.directory.listTeams()).toMatchObject([{ name: 'Engine 9' }]);
});
