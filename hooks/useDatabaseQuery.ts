import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

interface DatabaseQueryOptions<Data, Selected> extends Omit<
  UseQueryOptions<Data, Error, Selected>,
  'queryFn' | 'meta'
> {
  queryKey: QueryKey;
  /** The query runs again after each transaction that changes one of these. */
  topics: readonly string[];
  /** Must not resolve to undefined; use null. */
  read: () => Promise<Data>;
}

export function useDatabaseQuery<Data, Selected = Data>({
  topics,
  read,
  ...options
}: DatabaseQueryOptions<Data, Selected>): UseQueryResult<Selected> {
  return useQuery({ ...options, queryFn: read, meta: { topics } });
}
