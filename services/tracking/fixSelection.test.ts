import { selectReadings } from './fixSelection';

const INTERVAL_MS = 30_000;

function selectSeconds(seconds, lastSlotMs = null) {
  const readings = seconds.map((second) => ({ lat: 1, lon: 1, timestampMs: second * 1000 }));
  const selection = selectReadings(readings, INTERVAL_MS, lastSlotMs);
  return selection.readings.map((reading) => reading.timestampMs / 1000);
}

it('keeps one reading per interval from a source that reports every second', () => {
  const oneHour = Array.from({ length: 3590 }, (_, second) => second);

  expect(selectSeconds(oneHour)).toHaveLength(120);
});

it('keeps every reading of a source that reports on the interval with jitter', () => {
  expect(selectSeconds([0, 28, 61, 87, 122])).toEqual([0, 28, 61, 87, 122]);
});

it('keeps the first reading after a silence', () => {
  expect(selectSeconds([400, 401, 430], 0)).toEqual([400, 430]);
});

it('drops a reading that is delivered twice', () => {
  expect(selectSeconds([30], 30_000)).toEqual([]);
});

it('orders the readings of one callback by time', () => {
  expect(selectSeconds([60, 0, 30])).toEqual([0, 30, 60]);
});

it('keeps selecting after the clock is set back', () => {
  expect(selectSeconds([100, 130], 3_600_000)).toEqual([100, 130]);
});
