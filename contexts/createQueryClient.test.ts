import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { flushPromises } from '@/dev/fakes/clock';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { TestPhone } from '@/dev/testing/TestPhone';

import { createQueryClient, TEAMS_QUERY_KEY } from './createQueryClient';

const PERSISTENCE_WAIT = { timeout: 10_000 };

let agency: TestAgency;
let phone: TestPhone;
let queryClient: QueryClient;

beforeEach(async () => {
  agency = new TestAgency();
  phone = await agency.createPhone();
  queryClient = createQueryClient(phone.services, phone.platform);
  await phone.signIn(agency.dana);
});
afterEach(() => agency.close());

const readCacheStore = () => [...phone.platform.cacheStore.items.values()].join();

it('persists the license and the teams, and no other query', async () => {
  queryClient.setQueryData(['conversations'], ['Evacuate']);
  queryClient.setQueryData(TEAMS_QUERY_KEY, ['Engine 7']);

  await waitFor(() => expect(readCacheStore()).toContain('Engine 7'), PERSISTENCE_WAIT);

  expect(readCacheStore()).toContain(agency.server.license?.expiresAt);
  expect(readCacheStore()).not.toContain('Evacuate');
});

it('leaves nothing in memory or in the store after sign-out', async () => {
  queryClient.setQueryData(TEAMS_QUERY_KEY, ['Engine 7']);
  await waitFor(() => expect(readCacheStore()).toContain('Engine 7'), PERSISTENCE_WAIT);

  await phone.services.session.signOut();

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(readCacheStore()).not.toContain('Engine 7');
});

it('reads again when the database changes during the first read', async () => {
  let finishFirstRead!: (value: string) => void;
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => (finishFirstRead = resolve)))
    .mockResolvedValue('current');
  const observer = new QueryObserver(queryClient, {
    queryKey: ['value'],
    queryFn,
    meta: { topics: ['value'] },
  });
  const unsubscribe = observer.subscribe(jest.fn());

  await phone.services.database.runTransaction(async (transaction) =>
    transaction.markChanged('value'),
  );
  finishFirstRead('outdated');
  await flushPromises();

  expect(observer.getCurrentResult().data).toBe('current');
  unsubscribe();
});
