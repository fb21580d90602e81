import { selectCapturePosition } from './pinRule';

const CAPTURED_AT_MS = Date.UTC(2027, 0, 11, 9);

function createFix(ageMs: number, lat = 47.6, lon = -122.3) {
  return { lat, lon, accuracyM: 6, recordedAt: new Date(CAPTURED_AT_MS - ageMs).toISOString() };
}

it('uses a fix that is exactly 5 minutes old', () => {
  expect(selectCapturePosition([createFix(300_000)], CAPTURED_AT_MS)).toEqual({
    lat: 47.6,
    lon: -122.3,
    accuracyM: 6,
  });
});

it('gives no position for an older fix', () => {
  expect(selectCapturePosition([createFix(300_001), null], CAPTURED_AT_MS)).toBeNull();
});

it('prefers the newest fix', () => {
  expect(
    selectCapturePosition([createFix(60_000, 1), createFix(1000, 2)], CAPTURED_AT_MS)?.lat,
  ).toBe(2);
});

it('ignores a fix at (0, 0)', () => {
  expect(selectCapturePosition([createFix(0, 0, 0)], CAPTURED_AT_MS)).toBeNull();
});
