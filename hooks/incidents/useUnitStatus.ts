import { usePlatform, useServices } from '@/contexts/AppContext';
import { useCommand } from '@/hooks/useCommand';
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
  const { runCommand, hasFailed } = useCommand();
  return {
    setStatus: (status) =>
      runCommand(async () => {
        await incidents.setUnitStatus(incidentId, status);
        haptics.playFeedback('send');
      }),
    retry: () => runCommand(() => incidents.retryUnitStatus(incidentId)),
    discard: () => runCommand(() => incidents.discardUnitStatus(incidentId)),
    hasSaveFailed: hasFailed,
  };
}
