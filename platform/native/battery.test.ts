import * as ExpoBattery from 'expo-battery';

import { createBattery } from './battery';

jest.mock('expo-battery');
jest.useFakeTimers();

const { BatteryState } = ExpoBattery;
const battery = createBattery({ reportError: jest.fn() });

function setBattery(level: number, state: ExpoBattery.BatteryState): void {
  jest.mocked(ExpoBattery.getBatteryLevelAsync).mockResolvedValue(level);
  jest.mocked(ExpoBattery.getBatteryStateAsync).mockResolvedValue(state);
  jest.mocked(ExpoBattery.addBatteryStateListener).mockReturnValue({ remove: jest.fn() });
}

it.each([
  [0.14000000059604645, BatteryState.UNPLUGGED, { levelPct: 14, isCharging: false }],
  [0.5, BatteryState.CHARGING, { levelPct: 50, isCharging: true }],
  [1, BatteryState.FULL, { levelPct: 100, isCharging: true }],
  [-1, BatteryState.UNKNOWN, { levelPct: null, isCharging: false }],
])('converts level %d in state %d', async (level, state, expectedStatus) => {
  setBattery(level, state);

  expect(await battery.getStatus()).toEqual(expectedStatus);
});

it('reports the level each minute without a system event, until unsubscribed', async () => {
  setBattery(0.14, BatteryState.UNPLUGGED);
  const listener = jest.fn();
  const unsubscribe = battery.onStatusChange(listener);

  await jest.advanceTimersByTimeAsync(60_000);
  unsubscribe();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listener.mock.calls).toEqual([[{ levelPct: 14, isCharging: false }]]);
});
