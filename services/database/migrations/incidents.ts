export const incidentsMigrations: readonly string[] = [
  'CREATE TABLE incidents (id TEXT PRIMARY KEY, closed_at_ms INTEGER, json TEXT NOT NULL);',
];
