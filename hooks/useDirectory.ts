import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/AppContext';
import { TEAMS_QUERY_KEY } from '@/contexts/createQueryClient';
import type { Team, User } from '@/services/api/schema';
import { TEAMS_TOPIC, USERS_TOPIC } from '@/services/directory/DirectoryService';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useUsers(): UseQueryResult<User[]> {
  const { directory } = useServices();
  return useDatabaseQuery({
    queryKey: ['users'],
    topics: [USERS_TOPIC],
    read: () => directory.listUsers(),
  });
}

export function useTeams(): UseQueryResult<Team[]> {
  const { directory } = useServices();
  return useDatabaseQuery({
    queryKey: TEAMS_QUERY_KEY,
    topics: [TEAMS_TOPIC],
    read: () => directory.listTeams(),
  });
}
