/**
 * The migration at index N upgrades `PRAGMA user_version` from N to N + 1. Append new ones; never
 * edit one that was released. Timestamps are ISO 8601 in UTC with milliseconds, so they sort as text.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE palettes (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    colors TEXT NOT NULL,
    kind TEXT NOT NULL,
    pack_id TEXT,
    mood TEXT,
    harmony TEXT,
    base_color TEXT,
    photo_id TEXT,
    sample_points TEXT NOT NULL,
    owner_id TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    sync_state TEXT NOT NULL
  );
  CREATE INDEX palettes_created_at ON palettes (created_at, id);
  CREATE INDEX palettes_photo_id ON palettes (photo_id) WHERE photo_id IS NOT NULL;
  CREATE INDEX palettes_sync_state ON palettes (sync_state);

  CREATE TABLE likes (
    palette_id TEXT PRIMARY KEY NOT NULL,
    liked_at TEXT NOT NULL,
    owner_id TEXT,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    sync_state TEXT NOT NULL
  );
  CREATE INDEX likes_liked_at ON likes (liked_at, palette_id);
  CREATE INDEX likes_sync_state ON likes (sync_state);

  CREATE TABLE photos (
    id TEXT PRIMARY KEY NOT NULL,
    local_uri TEXT,
    remote_key TEXT,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    upload_state TEXT NOT NULL,
    owner_id TEXT,
    updated_at TEXT NOT NULL,
    sync_state TEXT NOT NULL
  );

  CREATE TABLE account (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    user_id TEXT,
    email TEXT,
    last_sync_at TEXT,
    last_success_at TEXT
  );
  INSERT INTO account (singleton) VALUES (1);
  `
];
