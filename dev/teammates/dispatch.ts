import type { IncidentList } from '@/services/api/schema';

import { HARBOR_AGENCY, createIntegration } from '../seed/agency';
import { offsetFromScene } from '../seed/scene';
import { callApi, type ApiUser } from '../server/apiUser';
import type { DevServer } from '../server/startDevServer';

import { repeatTask } from './repeatTask';

const VEHICLE_ID = 'engine-7';
const VEHICLE_INTERVAL_MS = 5_000;
const VEHICLE_SPEED_MPS = 8;
const ROUTE_LENGTH_M = 1_200;

/** Pages out two calls as labelled text, unless a call of an earlier run is still active. */
export async function dispatchCalls(server: DevServer, commander: ApiUser): Promise<void> {
  const activeIncidents = await commander.call<IncidentList>('GET', '/incidents');
  if (activeIncidents.items.length > 0) return;

  const key = await createIntegration(server, 'dispatch');
  const callNumber = Math.floor(Date.now() / 1000) % 100_000;
  const fire = offsetFromScene(240, 0);
  const collision = offsetFromScene(-420, -380);
  const pages = [
    `ID: M-${callNumber}\nCALL: Vehicle collision\nPRI: 2\nADDR: Route 9 at Mill Rd\nGPS: ${collision.lat}, ${collision.lon}\nUNIT: M12`,
    `ID: F-${callNumber}\nCALL: Structure fire\nPRI: 1\nADDR: 418 Pier St\nGPS: ${fire.lat}, ${fire.lon}\nUNIT: E7, BC1, L3\nINFO: Smoke from second floor, side C.`,
  ];
  for (const page of pages) await callApi(server, key, 'POST', '/integrations/incidents', page);
}

/** Drives Engine 7 toward the fire again and again, reporting as an OsmAnd tracker does. */
export async function startDriving(server: DevServer): Promise<void> {
  const key = await createIntegration(server, 'fleet');

  async function reportPosition(): Promise<void> {
    const travelledM = ((Date.now() / 1000) * VEHICLE_SPEED_MPS) % ROUTE_LENGTH_M;
    const { lat, lon } = offsetFromScene(200 - ROUTE_LENGTH_M + travelledM, -60);
    const query = `id=${VEHICLE_ID}&lat=${lat}&lon=${lon}&speed=15.5&bearing=0&accuracy=5`;
    await callApi(server, key, 'GET', `/integrations/osmand?${query}`);
  }

  await reportPosition();
  await server.runCli(
    `vehicle set-unit --agency ${HARBOR_AGENCY.code} --vehicle ${VEHICLE_ID} --unit E7`,
  );
  repeatTask('vehicle position', VEHICLE_INTERVAL_MS, reportPosition);
}
