import type { Incident } from '@/services/api/schema';
import type { SqlReader } from '@/services/database/SqlReader';
import type { Transaction } from '@/services/database/Transaction';

import { getClosedAtMs, isAssignedToUnit } from './grouping';

export const INCIDENTS_TOPIC = 'incidents';
/** Changes when the units that work an incident together with the user's unit change. */
export const INCIDENT_CREWS_TOPIC = 'incidentCrews';

function getCrewKey(incident: Incident | null, ownUnitName: string): string {
  if (!incident || !isAssignedToUnit(incident, ownUnitName)) return '';
  return JSON.stringify(
    incident.units.filter(({ status }) => status !== 'cleared').map(({ name }) => name),
  );
}

function toRow(incident: Incident): { id: string; closed_at_ms: number | null; json: string } {
  return {
    id: incident.id,
    closed_at_ms: incident.status === 'active' ? null : getClosedAtMs(incident),
    json: JSON.stringify(incident),
  };
}

export async function selectIncidents(reader: SqlReader): Promise<Incident[]> {
  const rows = await reader.selectRows<{ json: string }>('SELECT json FROM incidents ORDER BY id');
  return rows.map(({ json }) => JSON.parse(json) as Incident);
}

export async function selectIncident(
  reader: SqlReader,
  incidentId: string,
): Promise<Incident | null> {
  const row = await reader.selectRow<{ json: string }>('SELECT json FROM incidents WHERE id = ?', [
    incidentId,
  ]);
  return row && (JSON.parse(row.json) as Incident);
}

export async function replaceIncidents(
  transaction: Transaction,
  incidents: readonly Incident[],
): Promise<void> {
  await transaction.runStatement('DELETE FROM incidents');
  await transaction.insertRows('incidents', incidents.map(toRow));
  transaction.markChanged(INCIDENTS_TOPIC, INCIDENT_CREWS_TOPIC);
}

/** Ignores an older version: a response and an event about one incident can arrive in either order. */
export async function storeIncident(
  transaction: Transaction,
  incident: Incident,
  ownUnitName: string,
): Promise<void> {
  const storedIncident = await selectIncident(transaction, incident.id);
  if (storedIncident && storedIncident.version >= incident.version) return;

  await transaction.insertRows(
    'incidents',
    [toRow(incident)],
    'ON CONFLICT (id) DO UPDATE SET closed_at_ms = excluded.closed_at_ms, json = excluded.json',
  );
  transaction.markChanged(INCIDENTS_TOPIC);
  if (getCrewKey(storedIncident, ownUnitName) !== getCrewKey(incident, ownUnitName)) {
    transaction.markChanged(INCIDENT_CREWS_TOPIC);
  }
}

export async function deleteIncidentsClosedBefore(
  transaction: Transaction,
  timeMs: number,
): Promise<void> {
  await transaction.runStatement('DELETE FROM incidents WHERE closed_at_ms < ?', [timeMs]);
}
