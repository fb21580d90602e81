import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/ui';
import { usePlatform } from '@/contexts/AppContext';
import type { ResponderStatus } from '@/services/incidents/units';

import { STATUS_ACTIONS } from './incidentLabels';

/** The button moves on to the next status at once, so a double tap would otherwise set two. */
const COOLDOWN_MS = 1000;

interface NextStatusButtonProps {
  status: ResponderStatus;
  onPress: (status: ResponderStatus) => void;
}

export function NextStatusButton({ status, onPress }: NextStatusButtonProps): ReactElement {
  const { clock } = usePlatform();
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  useEffect(
    () => (isCoolingDown ? clock.setTimer(() => setIsCoolingDown(false), COOLDOWN_MS) : undefined),
    [clock, isCoolingDown],
  );

  return (
    <Button
      label={STATUS_ACTIONS[status].longLabel}
      icon={STATUS_ACTIONS[status].icon}
      variant={status === 'cleared' ? 'secondary' : 'primary'}
      disabled={isCoolingDown}
      onPress={() => {
        setIsCoolingDown(true);
        onPress(status);
      }}
    />
  );
}
