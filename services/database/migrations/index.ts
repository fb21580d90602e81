import type { Migrations } from '../applyMigrations';

import { alertsMigrations } from './alerts';
import { coreMigrations } from './core';
import { directoryMigrations } from './directory';
import { heartRateMigrations } from './heartRate';
import { incidentsMigrations } from './incidents';
import { mediaMigrations } from './media';
import { messagingMigrations } from './messaging';
import { positionsMigrations } from './positions';
import { trackingMigrations } from './tracking';

/** To change a schema, append a script to the feature's list. Never edit a released script. */
export const MIGRATIONS: Migrations = {
  core: coreMigrations,
  directory: directoryMigrations,
  messaging: messagingMigrations,
  tracking: trackingMigrations,
  alerts: alertsMigrations,
  heartRate: heartRateMigrations,
  positions: positionsMigrations,
  incidents: incidentsMigrations,
  media: mediaMigrations,
};
