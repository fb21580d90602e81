import { useState, type ReactElement } from 'react';

import { SaveFailureBanner } from '@/components/status/SaveFailureBanner';
import {
  Banner,
  ConfirmDialog,
  IconTile,
  Row,
  RowGroup,
  SectionLabel,
  Toggle,
} from '@/components/ui';
import { usePlatform, useServices } from '@/contexts/AppContext';
import { useDeviceStatus, useLastFixSentAtMs, useTracking } from '@/hooks/settings/useDeviceState';
import { usePermissionFixes } from '@/hooks/settings/usePermissionFixes';
import { useCommand } from '@/hooks/useCommand';
import { useUsers } from '@/hooks/useDirectory';
import { useNow } from '@/hooks/useNow';
import { formatAge, formatTimestamp } from '@/services/format';
import { SECOND_MS } from '@/services/time/durations';
import type { EffectiveTrackingConfig } from '@/services/tracking/TrackingConfigStore';
import type { TrackingStatus } from '@/services/tracking/TrackingService';

import { IntervalPicker } from './IntervalPicker';
import { listLocationProblems, LOCATION_RATIONALE } from './locationText';

function describeSharing(
  status: TrackingStatus,
  lastSentAtMs: number | null,
  nowMs: number,
): string {
  if (status === 'off') return 'Not sharing';
  if (status !== 'running') return 'On, but not sharing';
  return lastSentAtMs === null
    ? 'Waiting for a position'
    : `Last sent ${formatAge(lastSentAtMs, nowMs)}`;
}

export function LocationSection(): ReactElement {
  const { tracking } = useServices();
  const { haptics } = usePlatform();
  const state = useTracking();
  const permission = useDeviceStatus().locationPermission;
  const fixes = usePermissionFixes();
  const lastSentAtMs = useLastFixSentAtMs();
  const nowMs = useNow(SECOND_MS);
  const { runCommand, hasFailed } = useCommand();
  const [isExplaining, setIsExplaining] = useState(false);
  const { config, status } = state;

  function setEnabled(isEnabled: boolean): void {
    setIsExplaining(false);
    runCommand(() => tracking.setEnabled(isEnabled));
  }

  function toggleSharing(isEnabled: boolean): void {
    haptics.playFeedback('selection');
    const willSystemAsk = isEnabled && permission?.access !== 'always' && permission?.canAskAgain;
    if (willSystemAsk) setIsExplaining(true);
    else setEnabled(isEnabled);
  }

  return (
    <>
      <SectionLabel>Location</SectionLabel>
      <RowGroup>
        {config.lockedByConsole && <LockBanner config={config} nowMs={nowMs} />}
        {hasFailed && <SaveFailureBanner isFlush />}
        <Row
          title="Share my location"
          subtitle={describeSharing(status, lastSentAtMs, nowMs)}
          leading={<IconTile icon="navigate" />}
          trailing={
            <Toggle
              label="Share my location"
              isOn={config.enabled}
              disabled={config.lockedByConsole}
              onChange={toggleSharing}
            />
          }
        />
        {listLocationProblems(state, permission).map(({ message, tone, fix }) => (
          <Banner
            key={message}
            isFlush
            icon="warning"
            tone={tone}
            message={message}
            action={fixes[fix]}
          />
        ))}
        <IntervalPicker
          intervalSec={config.intervalSec}
          disabled={config.lockedByConsole}
          onChange={(intervalSec) => {
            haptics.playFeedback('selection');
            runCommand(() => tracking.setIntervalSec(intervalSec));
          }}
        />
      </RowGroup>
      <ConfirmDialog
        isVisible={isExplaining}
        icon="navigate"
        title="Share your location?"
        message={`${LOCATION_RATIONALE} When your phone asks, allow it all the time.`}
        confirmLabel="Continue"
        cancelLabel="Not now"
        onConfirm={() => setEnabled(true)}
        onCancel={() => setIsExplaining(false)}
      />
    </>
  );
}

function LockBanner({
  config,
  nowMs,
}: {
  config: EffectiveTrackingConfig;
  nowMs: number;
}): ReactElement {
  const name = useUsers().data?.find(({ id }) => id === config.updatedBy)?.displayName ?? 'command';
  const time = config.updatedAt === null ? '' : ` at ${formatTimestamp(config.updatedAt, nowMs)}`;
  return (
    <Banner isFlush tone="attention" icon="lock-closed" message={`Locked by ${name}${time}`} />
  );
}
