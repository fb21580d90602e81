import type { Incident } from '../api/schema';

export interface DispatchFeed {
  listIncidents(): Promise<Incident[]>;
}
