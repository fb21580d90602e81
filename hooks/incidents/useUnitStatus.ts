import { useMutation } from '@tanstack/react-query';

import { usePlatform, useServices } from '@/contexts/AppContext';
import type { ResponderStatus } from '@/services/incidents/units';

export interface UnitStatusActions {
  setStatus: (status: ResponderStatus) => void;
  retry: () => void;
  discard: () => void;
  /** True when the phone could not store the last action. */
  hasSaveFailed: boolean;
}

export function useUnitStatus(incidentId: string): UnitStatusActions {
  const { incidents } = useServices();
  const { haptics } = usePlatform();
  const { mutate, isError } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onSuccess: () => haptics.playFeedback('send'),
    onError: () => haptics.playFeedback('error'),
  });

  return {
    setStatus: (status) => mutate(() => incidents.setUnitStatus(incidentId, status)),
    retry: () => mutate(() => incidents.retryUnitStatus(incidentId)),
    discard: () => mutate(() => incidents.discardUnitStatus(incidentId)),
    hasSaveFailed: isError,
  };
}
