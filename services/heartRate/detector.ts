import type { HrAlertKind, HrSettingsRequest } from '../api/schema';

const SAMPLE_INTERVAL_MS = 10_000;
const EPISODE_DURATION_MS = 30_000;
const SAMPLE_JITTER_MS = 2_000;
/** Samples further apart than this are not in a row: one is missing between them. */
const MAX_SAMPLE_SPACING_MS = 15_000;
export const NO_SIGNAL_TIMEOUT_MS = 120_000;

export interface Sample {
  bpm: number;
  recordedAtMs: number;
}

export interface DetectorState {
  /** The newest sample, or the start of monitoring with `bpm` 0. */
  lastSample: Sample;
  episode: { kind: 'high' | 'low'; runStartedAtMs: number; hasAlerted: boolean } | null;
  noSignalRaisedAtMs: number | null;
}

export interface Detection {
  state: DetectorState;
  alert: { kind: HrAlertKind; bpm: number; raisedAtMs: number } | null;
}

type Thresholds = Pick<HrSettingsRequest, 'highBpm' | 'lowBpm'>;

export function createDetectorState(startedAtMs: number): DetectorState {
  return {
    lastSample: { bpm: 0, recordedAtMs: startedAtMs },
    episode: null,
    noSignalRaisedAtMs: null,
  };
}

function classifyBpm(bpm: number, thresholds: Thresholds): 'high' | 'low' | null {
  if (bpm > thresholds.highBpm) return 'high';
  return bpm < thresholds.lowBpm ? 'low' : null;
}

/** Raises one alert per episode, once samples in a row cover 30 s beyond a threshold. */
export function detectEpisode(
  state: DetectorState,
  sample: Sample,
  thresholds: Thresholds,
): Detection {
  const spacingMs = sample.recordedAtMs - state.lastSample.recordedAtMs;
  if (spacingMs < 0) return { state, alert: null };

  const kind = classifyBpm(sample.bpm, thresholds);
  if (!kind) return { state: { ...state, lastSample: sample, episode: null }, alert: null };

  // A few missing samples restart the 30 s, but do not make a new episode.
  const previous =
    state.episode?.kind === kind && spacingMs < NO_SIGNAL_TIMEOUT_MS ? state.episode : null;
  const runStartedAtMs =
    previous && spacingMs <= MAX_SAMPLE_SPACING_MS ? previous.runStartedAtMs : sample.recordedAtMs;
  const coveredMs = sample.recordedAtMs - runStartedAtMs + SAMPLE_INTERVAL_MS;
  const hadAlerted = previous?.hasAlerted ?? false;
  const shouldAlert = !hadAlerted && coveredMs >= EPISODE_DURATION_MS - SAMPLE_JITTER_MS;

  const episode = { kind, runStartedAtMs, hasAlerted: hadAlerted || shouldAlert };
  return {
    state: { ...state, lastSample: sample, episode },
    alert: shouldAlert ? { kind, bpm: sample.bpm, raisedAtMs: sample.recordedAtMs } : null,
  };
}

/** When the current gap becomes an alert, or null when it already has one. */
export function getNoSignalDeadlineMs({
  lastSample,
  noSignalRaisedAtMs,
}: DetectorState): number | null {
  const hasAlerted = noSignalRaisedAtMs !== null && noSignalRaisedAtMs > lastSample.recordedAtMs;
  return hasAlerted ? null : lastSample.recordedAtMs + NO_SIGNAL_TIMEOUT_MS;
}

export function detectNoSignal(state: DetectorState, nowMs: number): Detection {
  const deadlineMs = getNoSignalDeadlineMs(state);
  if (deadlineMs === null || nowMs < deadlineMs) return { state, alert: null };
  return {
    state: { ...state, noSignalRaisedAtMs: nowMs },
    alert: { kind: 'noSignal', bpm: state.lastSample.bpm, raisedAtMs: nowMs },
  };
}
