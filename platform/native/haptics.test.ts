import * as ExpoHaptics from 'expo-haptics';

import { flushPromises } from '@/dev/fakes/clock';

import { createHaptics } from './haptics';

jest.mock('expo-haptics');

const reportError = jest.fn();
const haptics = createHaptics({ reportError });

it.each([
  ['selection', 'impactAsync', 'light'],
  ['send', 'impactAsync', 'medium'],
  ['success', 'notificationAsync', 'success'],
  ['error', 'notificationAsync', 'error'],
] as const)('plays %s feedback', (feedback, functionName, expectedStyle) => {
  jest.mocked(ExpoHaptics[functionName]).mockResolvedValue();

  haptics.playFeedback(feedback);

  expect(ExpoHaptics[functionName]).toHaveBeenLastCalledWith(expectedStyle);
});

it('reports a failure without throwing', async () => {
  jest.mocked(ExpoHaptics.impactAsync).mockRejectedValue(new Error('no vibrator'));

  haptics.playFeedback('send');
  await flushPromises();

  expect(reportError).toHaveBeenCalledWith(expect.any(Error), 'haptics.playFeedback');
});
