import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SaveFailureBanner } from '@/components/status/SaveFailureBanner';
import { IconTile, Row, RowGroup, SectionLabel, StatusTag, Toggle } from '@/components/ui';
import { usePlatform, useServices } from '@/contexts/AppContext';
import { useCommand } from '@/hooks/useCommand';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useNow } from '@/hooks/useNow';
import type { HrSettingsRequest } from '@/services/api/schema';
import { formatAge, joinDetails } from '@/services/format';
import type { HeartRateState } from '@/services/heartRate/HeartRateService';
import { THRESHOLD_RANGES } from '@/services/heartRate/HeartRateSettingsStore';
import { SECOND_MS } from '@/services/time/durations';
import type { WatchStatus } from '@/services/watch/WatchService';

import { Stepper } from './Stepper';

const WATCH_NAMES = { watchA: 'Apple Watch', watchB: 'Wear OS watch' };
const THRESHOLD_STEP_BPM = 5;
const CURRENT_SAMPLE_AGE_MS = 30 * SECOND_MS;

function describeHeartRate({ settings, lastSample }: HeartRateState, nowMs: number): string {
  if (!settings.enabled) return 'Alerts command if it is too high or low.';
  if (!lastSample) return 'Waiting for a reading';
  const isOld = nowMs - lastSample.recordedAtMs > CURRENT_SAMPLE_AGE_MS;
  return joinDetails(`${lastSample.bpm} bpm`, isOld && formatAge(lastSample.recordedAtMs, nowMs));
}

export function WatchSection(): ReactElement {
  const { heartRate, watch } = useServices();
  const { haptics } = usePlatform();
  const watchStatus = useStore(watch.store);
  const heartRateState = useStore(heartRate.store);
  const nowMs = useNow(5 * SECOND_MS);
  const { runCommand, hasFailed } = useCommand();
  const { isSupported, settings } = heartRateState;

  function changeSettings(change: Partial<HrSettingsRequest>): void {
    haptics.playFeedback('selection');
    runCommand(() => heartRate.changeSettings(change));
  }

  function renderThreshold(label: string, field: keyof typeof THRESHOLD_RANGES): ReactElement {
    return (
      <Stepper
        label={label}
        unit="bpm"
        value={settings[field]}
        step={THRESHOLD_STEP_BPM}
        range={THRESHOLD_RANGES[field]}
        onChange={(bpm) => changeSettings({ [field]: bpm })}
      />
    );
  }

  return (
    <>
      <SectionLabel>Watch</SectionLabel>
      <RowGroup>
        <PairingRow {...watchStatus} nowMs={nowMs} />
        {hasFailed && <SaveFailureBanner isFlush />}
        {isSupported && (
          <Row
            title="Heart rate monitoring"
            subtitle={describeHeartRate(heartRateState, nowMs)}
            leading={<IconTile icon="heart" tone="danger" />}
            trailing={
              <Toggle
                label="Heart rate monitoring"
                isOn={settings.enabled}
                onChange={(enabled) => changeSettings({ enabled })}
              />
            }
          />
        )}
        {isSupported && renderThreshold('Alert above', 'highBpm')}
        {isSupported && renderThreshold('Alert below', 'lowBpm')}
      </RowGroup>
    </>
  );
}

function PairingRow({
  pairedWatch,
  lastSeenAtMs,
  nowMs,
}: WatchStatus & { nowMs: number }): ReactElement {
  const isLargeText = useIsLargeText();
  if (!pairedWatch) {
    return (
      <Row
        title="No watch paired"
        subtitle="Install Readback on an Apple Watch or Wear OS watch. Other watches mirror this phone’s notifications."
        leading={<IconTile icon="watch" tone="neutral" />}
      />
    );
  }
  const { platform, isAppInstalled, isReachable } = pairedWatch;
  const lastSeen = lastSeenAtMs !== null && `seen ${formatAge(lastSeenAtMs, nowMs)}`;
  // iOS reports a watch as reachable only while the watch app is open, which says nothing of range.
  const isOutOfRange = platform === 'watchB' && !isReachable;
  const readiness = platform === 'watchB' ? 'Connected' : 'Readback is installed';
  const connection = isOutOfRange ? joinDetails('Not connected', lastSeen) : readiness;
  const tone = isAppInstalled && !isOutOfRange ? 'good' : 'attention';
  return (
    <Row
      title={WATCH_NAMES[platform]}
      subtitle={
        isAppInstalled ? connection : 'Install Readback on it to acknowledge from your wrist.'
      }
      leading={<IconTile icon="watch" tone={tone} />}
      trailing={
        !isLargeText && <StatusTag tone={tone} label={isAppInstalled ? 'Paired' : 'No app'} />
      }
    />
  );
}
