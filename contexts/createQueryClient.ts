import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import type { Platform } from '@/platform';
import type { Services } from '@/services/createServices';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics?: readonly string[] };
  }
}

export const LICENSE_QUERY_KEY = ['license'];
export const TEAMS_QUERY_KEY = ['teams'];

/** `cacheStore` is not encrypted, so it receives these queries and no others. */
const PERSISTED_QUERY_HASHES = [LICENSE_QUERY_KEY, TEAMS_QUERY_KEY].map((key) =>
  JSON.stringify(key),
);

/** A cache that follows the database, and is emptied when the user's data is erased. */
export function createQueryClient(services: Services, platform: Platform): QueryClient {
  const { database, session, tasks } = services;
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: (error) => tasks.reportError(error, 'ui.query') }),
    mutationCache: new MutationCache({
      onError: (error) => tasks.reportError(error, 'ui.mutation'),
    }),
    defaultOptions: {
      // Reads and writes go to the local database, so they must not wait for a connection.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  const persister = createAsyncStoragePersister({ storage: platform.cacheStore });
  const [stopPersisting, restoration] = persistQueryClient({
    queryClient,
    persister,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryHash, state }) =>
        state.status === 'success' && PERSISTED_QUERY_HASHES.includes(queryHash),
      shouldDehydrateMutation: () => false,
    },
  });
  const cacheRestoration = tasks.run('ui.restoreCache', async () => {
    await restoration;
    await queryClient.invalidateQueries({ refetchType: 'none' });
  });

  const subscriptions = [
    stopPersisting,
    database.onChange(createInvalidator(queryClient)),
    session.store.subscribe((state) => {
      if ('license' in state) queryClient.setQueryData(LICENSE_QUERY_KEY, state.license);
    }),
  ];
  session.addLifecycle({
    erase: async () => {
      await cacheRestoration;
      queryClient.clear();
      await persister.removeClient();
    },
    dispose: () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      queryClient.clear();
    },
  });
  return queryClient;
}

/**
 * A read in progress may predate the change, so it is repeated once it ends. Cancelling it instead
 * would leave a screen without updates for as long as changes keep arriving.
 */
function createInvalidator(
  queryClient: QueryClient,
): (changedTopics: ReadonlySet<string>) => Promise<void> {
  const waitingQueries = new Set<Query>();

  async function invalidateQuery(query: Query): Promise<void> {
    if (waitingQueries.has(query)) return;
    if (query.state.fetchStatus === 'fetching') {
      waitingQueries.add(query);
      await Promise.allSettled([query.promise]);
      waitingQueries.delete(query);
    }
    await queryClient.invalidateQueries({ predicate: (candidate) => candidate === query });
  }

  return async (changedTopics) => {
    const queries = queryClient.getQueryCache().findAll({
      predicate: ({ meta }) => meta?.topics?.some((topic) => changedTopics.has(topic)) ?? false,
    });
    await Promise.all(queries.map(invalidateQuery));
  };
}
