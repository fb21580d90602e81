export const mediaMigrations: readonly string[] = [
  `CREATE TABLE media_items (
     id TEXT PRIMARY KEY,
     conversation_id TEXT NOT NULL,
     json TEXT NOT NULL,
     is_unsent INTEGER NOT NULL,
     -- When the item's pin appeared on the map, or null when it has none.
     pinned_at_ms INTEGER,
     used_at_ms INTEGER NOT NULL DEFAULT 0
   );
   CREATE INDEX media_items_by_pin ON media_items (pinned_at_ms);

   -- No foreign key: chunks are written before their item and deleted after it, a row at a time.
   CREATE TABLE media_chunks (
     media_id TEXT NOT NULL,
     part TEXT NOT NULL,
     chunk_index INTEGER NOT NULL,
     bytes BLOB NOT NULL,
     PRIMARY KEY (media_id, part, chunk_index)
   );`,
];
