import type { Person } from '../seed/agency';
import { ApiUser } from '../server/apiUser';
import type { DevServer } from '../server/startDevServer';

import { seedMessages, startReplying } from './conversation';
import { dispatchCalls, startDriving } from './dispatch';
import { reportStaleFix, startWalking } from './movement';

/**
 * Plays the HARBOR agency through the public API, so that one person can try the app as Alex
 * Rivera. Priya Mehta never answers and goes stale; Lee Novak answers but does not track.
 */
export async function playTeammates(server: DevServer): Promise<void> {
  const signIn = (person: Person): Promise<ApiUser> => ApiUser.signIn(server, person);
  const [okafor, cho, brandt, novak, ward, kato, mehta] = await Promise.all([
    signIn('okafor'),
    signIn('cho'),
    signIn('brandt'),
    signIn('novak'),
    signIn('ward'),
    signIn('kato'),
    signIn('mehta'),
  ]);

  await seedMessages({ cho, okafor, novak });
  await Promise.all([
    startWalking(okafor, 100, 100),
    startWalking(cho, -85, 0),
    startWalking(brandt, 170, 60),
    startWalking(ward, -330, -330),
    startWalking(kato, -470, -220),
    reportStaleFix(mehta),
  ]);

  const respondingTeammates = [okafor, cho, brandt, novak, ward, kato];
  const simulatedUserIds = new Set(respondingTeammates.map(({ user }) => user.id));
  for (const [index, teammate] of respondingTeammates.entries()) {
    await startReplying(teammate, {
      pollIntervalMs: 2_000 + index * 1_500,
      repliesInChannels: teammate === okafor,
      simulatedUserIds,
    });
  }

  await dispatchCalls(server, cho);
  await startDriving(server);
}
