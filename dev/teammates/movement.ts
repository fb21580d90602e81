import { offsetFromScene } from '../seed/scene';
import type { ApiUser } from '../server/apiUser';

import { repeatTask } from './repeatTask';

const INTERVAL_SEC = 15;
const WALK_RADIUS_M = 35;
const WALK_PERIOD_MS = 240_000;

/** Walks `teammate` in a circle around a point given in meters from the scene's center. */
export async function startWalking(
  teammate: ApiUser,
  northM: number,
  eastM: number,
): Promise<void> {
  await teammate.call('PUT', '/tracking-config', { enabled: true, intervalSec: INTERVAL_SEC });
  repeatTask(`fix of ${teammate.user.displayName}`, INTERVAL_SEC * 1000, async () => {
    const angle = (2 * Math.PI * Date.now()) / WALK_PERIOD_MS + northM;
    await teammate.sendFix({
      ...offsetFromScene(
        northM + WALK_RADIUS_M * Math.cos(angle),
        eastM + WALK_RADIUS_M * Math.sin(angle),
      ),
      heading: ((angle * 180) / Math.PI + 90) % 360,
    });
  });
}

/** Reports one old fix on a low battery, so that the map and roster have a stale member. */
export async function reportStaleFix(teammate: ApiUser): Promise<void> {
  await teammate.call('PUT', '/tracking-config', { enabled: true, intervalSec: 60 });
  await teammate.sendFix({
    ...offsetFromScene(150, -150),
    accuracyM: 48,
    batteryPct: 9,
    recordedAt: new Date(Date.now() - 7 * 60_000).toISOString(),
  });
}
