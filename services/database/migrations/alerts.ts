export const alertsMigrations: readonly string[] = [
  `CREATE TABLE ack_reminders (
     message_id TEXT PRIMARY KEY,
     repeat_count INTEGER NOT NULL,
     due_at_ms INTEGER NOT NULL
   )`,
];
