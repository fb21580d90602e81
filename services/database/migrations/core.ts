export const coreMigrations: readonly string[] = [
  `CREATE TABLE key_values (key TEXT PRIMARY KEY, json TEXT NOT NULL);

   CREATE TABLE queue_items (
     position INTEGER PRIMARY KEY AUTOINCREMENT,
     queue TEXT NOT NULL,
     kind TEXT NOT NULL,
     id TEXT NOT NULL,
     payload TEXT NOT NULL,
     is_counted INTEGER NOT NULL,
     server_error_count INTEGER NOT NULL DEFAULT 0,
     failure_code TEXT,
     UNIQUE (kind, id)
   );
   CREATE INDEX queue_items_by_queue ON queue_items (queue, failure_code, position);`,
];
