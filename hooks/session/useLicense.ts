import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/AppContext';
import { LICENSE_QUERY_KEY } from '@/contexts/createQueryClient';
import type { License } from '@/services/api/schema';

/** The last known license, for display. Access is decided by the session's status, never by this. */
export function useLicense(): License | null {
  const { session } = useServices();
  const { data } = useQuery({
    queryKey: LICENSE_QUERY_KEY,
    queryFn: () => session.getAccount()?.license ?? null,
  });
  return data ?? null;
}
