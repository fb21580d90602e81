export const directoryMigrations: readonly string[] = [
  `CREATE TABLE users (id TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE teams (id TEXT PRIMARY KEY, json TEXT NOT NULL);`,
];
