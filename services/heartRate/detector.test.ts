import { createDetectorState, detectEpisode, detectNoSignal } from './detector';

const THRESHOLDS = { highBpm: 160, lowBpm: 45 };

/** Each step is [second, bpm], or [second] for a signal check. Returns "kind@second" per alert. */
function collectAlerts(steps) {
  let state = createDetectorState(0);
  const alerts = [];
  for (const [second, bpm] of steps) {
    const detection =
      bpm === undefined
        ? detectNoSignal(state, second * 1000)
        : detectEpisode(state, { bpm, recordedAtMs: second * 1000 }, THRESHOLDS);
    state = detection.state;
    if (detection.alert)
      alerts.push(`${detection.alert.kind}@${detection.alert.raisedAtMs / 1000}`);
  }
  return alerts;
}

function spaceSamples(bpmValues, firstSecond = 10) {
  return bpmValues.map((bpm, index) => [firstSecond + index * 10, bpm]);
}

describe('episodes', () => {
  it.each([
    ['raises high at the third sample above the threshold', [161, 161, 161], ['high@30']],
    ['raises low at the third sample below the threshold', [44, 44, 44], ['low@30']],
    ['raises nothing at exactly the high threshold', [160, 160, 160, 160], []],
    ['raises nothing at exactly the low threshold', [45, 45, 45, 45], []],
    ['raises nothing for two samples', [170, 170, 120, 170, 170], []],
    ['does not add low samples to high ones', [170, 170, 40], []],
    ['raises one alert for a long episode', Array(30).fill(170), ['high@30']],
    ['raises again for a new episode', [170, 170, 170, 120, 170, 170, 170], ['high@30', 'high@70']],
  ])('%s', (_name, bpmValues, expectedAlerts) => {
    expect(collectAlerts(spaceSamples(bpmValues))).toEqual(expectedAlerts);
  });

  it('restarts the count after a missing sample', () => {
    const steps = [...spaceSamples([170, 170]), ...spaceSamples([170, 170, 170], 40)];

    expect(collectAlerts(steps)).toEqual(['high@60']);
  });

  it('does not repeat an alert after a missing sample', () => {
    const steps = [...spaceSamples([170, 170, 170]), ...spaceSamples([170, 170, 170], 60)];

    expect(collectAlerts(steps)).toEqual(['high@30']);
  });

  it('ignores a sample that is older than the newest one', () => {
    const steps = [...spaceSamples([170, 170]), [5, 90], [30, 170]];

    expect(collectAlerts(steps)).toEqual(['high@30']);
  });

  it('does not count a repeated sample twice', () => {
    const steps = [...spaceSamples([170, 170]), [20, 170]];

    expect(collectAlerts(steps)).toEqual([]);
  });
});

describe('no signal', () => {
  it('raises at exactly 2 minutes after the last sample', () => {
    expect(collectAlerts([[10, 90], [129.999], [130]])).toEqual(['noSignal@130']);
  });

  it('raises when no sample follows the start of monitoring', () => {
    expect(collectAlerts([[120]])).toEqual(['noSignal@120']);
  });

  it('raises once per gap', () => {
    const steps = [[120], [600], [610, 90], [730]];

    expect(collectAlerts(steps)).toEqual(['noSignal@120', 'noSignal@730']);
  });

  it('does not raise again when late samples from the same gap arrive', () => {
    expect(collectAlerts([[120], [10, 90], [20, 90], [300]])).toEqual(['noSignal@120']);
  });
});
