export const messagingMigrations: readonly string[] = [
  `CREATE TABLE conversations (
     id TEXT PRIMARY KEY,
     json TEXT NOT NULL,
     last_message_at TEXT,
     is_member INTEGER NOT NULL,
     -- The newest sequence at the time of joining, until a page that reaches it is stored; then 0.
     missing_history_sequence INTEGER NOT NULL,
     -- This phone's progress. The user's row in receipts holds what the server knows of it.
     delivered_sequence INTEGER NOT NULL DEFAULT 0,
     read_sequence INTEGER NOT NULL DEFAULT 0,
     -- Messages up to snapshot_sequence may be absent, so the snapshot's unread count is kept.
     snapshot_sequence INTEGER NOT NULL DEFAULT 0,
     snapshot_unread_count INTEGER NOT NULL DEFAULT 0
   );

   CREATE TABLE messages (
     id TEXT PRIMARY KEY,
     conversation_id TEXT NOT NULL,
     sequence INTEGER NOT NULL,
     sender_id TEXT NOT NULL,
     received_at_ms INTEGER NOT NULL,
     is_delivered INTEGER NOT NULL,
     -- The server still expects this user's acknowledgement.
     expects_ack INTEGER NOT NULL,
     json TEXT NOT NULL
   );
   CREATE INDEX messages_by_sequence ON messages (conversation_id, sequence, sender_id);
   CREATE INDEX messages_by_time ON messages (received_at_ms, sequence);
   CREATE INDEX messages_expecting_ack ON messages (conversation_id) WHERE expects_ack;

   CREATE TABLE acks (
     message_id TEXT NOT NULL,
     user_id TEXT NOT NULL,
     source TEXT NOT NULL,
     acked_at TEXT NOT NULL,
     PRIMARY KEY (message_id, user_id)
   ) WITHOUT ROWID;

   CREATE TABLE receipts (
     conversation_id TEXT NOT NULL,
     user_id TEXT NOT NULL,
     delivered_sequence INTEGER NOT NULL,
     read_sequence INTEGER NOT NULL,
     PRIMARY KEY (conversation_id, user_id)
   ) WITHOUT ROWID;

   CREATE TABLE drafts (conversation_id TEXT PRIMARY KEY, json TEXT NOT NULL);`,
];
