export const positionsMigrations: readonly string[] = [
  `CREATE TABLE tracking_states (
     user_id TEXT PRIMARY KEY,
     enabled INTEGER NOT NULL,
     interval_sec INTEGER NOT NULL,
     recorded_at_ms INTEGER NOT NULL,
     fix_json TEXT
   );
   CREATE TABLE vehicles (id TEXT PRIMARY KEY, recorded_at_ms INTEGER NOT NULL, json TEXT NOT NULL);`,
];
