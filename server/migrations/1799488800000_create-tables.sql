-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  -- No record of the user has a later synced_at.
  last_synced_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- rate-limiter-flexible defines these columns and their order. expire is in epoch milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- In palettes, likes and photos, updated_at comes from a device and only decides conflicts;
-- synced_at comes from the database and only orders pulls.
CREATE TABLE palettes (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  colors json NOT NULL,
  kind text NOT NULL,
  pack_id text,
  mood text,
  harmony text,
  base_color text,
  photo_id uuid,
  sample_points json NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX palettes_synced_at_index ON palettes (owner_id, synced_at);
CREATE INDEX palettes_photo_id_index ON palettes (owner_id, photo_id)
  WHERE photo_id IS NOT NULL AND NOT deleted;

-- palette_id has no foreign key because a like can refer to a palette bundled with the app.
CREATE TABLE likes (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  palette_id uuid NOT NULL,
  liked_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (owner_id, palette_id)
);
CREATE INDEX likes_synced_at_index ON likes (owner_id, synced_at);

CREATE TABLE photos (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  updated_at timestamptz NOT NULL,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX photos_synced_at_index ON photos (owner_id, synced_at);

-- photo_id has no foreign key because a palette and its photo record can arrive in separate pushes.
CREATE TABLE photo_files (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  photo_id uuid NOT NULL,
  remote_key uuid NOT NULL DEFAULT gen_random_uuid(),
  byte_count integer NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (owner_id, photo_id)
);
-- JPEG data is already compressed.
ALTER TABLE photo_files ALTER COLUMN bytes SET STORAGE EXTERNAL;

CREATE FUNCTION format_timestamp(value timestamptz) RETURNS text LANGUAGE sql STABLE
  RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Cursors leave PostgreSQL as text because a JavaScript Date drops microseconds.
CREATE FUNCTION format_cursor(value timestamptz) RETURNS text LANGUAGE sql STABLE
  RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"');

-- Down Migration

DROP FUNCTION format_cursor, format_timestamp;
DROP TABLE photo_files, photos, likes, palettes, rate_limits, sign_in_codes, sessions, users;
