export const FILE_INDEX_MIGRATION = `
CREATE TABLE directories (
  id TEXT PRIMARY KEY,
  parent_id TEXT REFERENCES directories (id) ON DELETE CASCADE,
  location TEXT NOT NULL,
  name TEXT NOT NULL,
  sort_key TEXT NOT NULL,
  path TEXT NOT NULL,
  created_at TEXT NOT NULL,
  -- The directory's modification time when the index last matched its listing.
  scanned_modified_at_ms INTEGER,
  is_missing INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX directories_by_parent ON directories (parent_id, sort_key);
CREATE INDEX directories_by_path ON directories (path);

CREATE TABLE files (
  id TEXT PRIMARY KEY,
  directory_id TEXT NOT NULL REFERENCES directories (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  folded_name TEXT NOT NULL,
  -- For an attached note, the folded_name of its target.
  note_target_name TEXT,
  sort_key TEXT NOT NULL,
  kind TEXT NOT NULL,
  encrypted INTEGER NOT NULL,
  contains_plaintext INTEGER NOT NULL,
  armor INTEGER NOT NULL,
  -- Separated by spaces.
  recipient_key_ids TEXT NOT NULL,
  signed INTEGER NOT NULL,
  sig_status TEXT NOT NULL,
  signer_key_id TEXT,
  size_bytes INTEGER NOT NULL,
  sha256 TEXT,
  -- The hash of a replacement that the app has begun and not yet recorded.
  pending_sha256 TEXT,
  captured_at TEXT,
  modified_at TEXT NOT NULL,
  sort_date TEXT GENERATED ALWAYS AS (coalesce(captured_at, modified_at)) STORED,
  is_missing INTEGER NOT NULL DEFAULT 0
);
CREATE UNIQUE INDEX files_by_name ON files (directory_id, name) WHERE is_missing = 0;
CREATE INDEX files_by_folded_name ON files (directory_id, folded_name);
CREATE INDEX files_by_note_target ON files (directory_id, note_target_name)
  WHERE note_target_name IS NOT NULL;
-- With kind, the photos before the one in Viewer are counted from the index alone.
CREATE INDEX files_by_date ON files (directory_id, sort_date, id, kind) WHERE is_missing = 0;
CREATE INDEX files_by_sort_key ON files (directory_id, sort_key, id, kind) WHERE is_missing = 0;
CREATE INDEX files_by_size ON files (directory_id, size_bytes, id, kind) WHERE is_missing = 0;
CREATE INDEX files_by_pending_sha256 ON files (pending_sha256) WHERE pending_sha256 IS NOT NULL;

-- Maintained by triggers, so that a count costs the same at any number of files.
CREATE TABLE directory_totals (
  directory_id TEXT NOT NULL REFERENCES directories (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  encrypted INTEGER NOT NULL,
  file_count INTEGER NOT NULL,
  size_bytes INTEGER NOT NULL,
  PRIMARY KEY (directory_id, kind, encrypted)
) WITHOUT ROWID;

CREATE TRIGGER files_after_insert AFTER INSERT ON files WHEN new.is_missing = 0 BEGIN
  INSERT INTO directory_totals VALUES (new.directory_id, new.kind, new.encrypted, 1, new.size_bytes)
  ON CONFLICT DO UPDATE SET file_count = file_count + 1, size_bytes = size_bytes + new.size_bytes;
END;

CREATE TRIGGER files_after_delete AFTER DELETE ON files WHEN old.is_missing = 0 BEGIN
  UPDATE directory_totals SET file_count = file_count - 1, size_bytes = size_bytes - old.size_bytes
  WHERE directory_id = old.directory_id AND kind = old.kind AND encrypted = old.encrypted;
END;

CREATE TRIGGER files_after_update
AFTER UPDATE OF directory_id, kind, encrypted, size_bytes, is_missing ON files BEGIN
  UPDATE directory_totals SET file_count = file_count - 1, size_bytes = size_bytes - old.size_bytes
  WHERE directory_id = old.directory_id AND kind = old.kind AND encrypted = old.encrypted
    AND old.is_missing = 0;
  INSERT INTO directory_totals
  SELECT new.directory_id, new.kind, new.encrypted, 1, new.size_bytes WHERE new.is_missing = 0
  ON CONFLICT DO UPDATE SET file_count = file_count + 1, size_bytes = size_bytes + new.size_bytes;
END;

-- The paths of a rename or a move that the app has begun and not yet finished.
CREATE TABLE pending_moves (
  indexed_path TEXT NOT NULL,
  other_path TEXT NOT NULL,
  method TEXT NOT NULL,
  PRIMARY KEY (indexed_path, other_path)
) WITHOUT ROWID;

-- A row whose file_id is null marks a cache file that is yet to be deleted.
CREATE TABLE cache_entries (
  id TEXT PRIMARY KEY,
  file_id TEXT REFERENCES files (id) ON DELETE SET NULL,
  type TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  UNIQUE (file_id, type)
);

CREATE TABLE key_refs (
  key_id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL,
  fingerprint TEXT NOT NULL,
  -- Separated by spaces.
  subkey_ids TEXT NOT NULL,
  is_own INTEGER NOT NULL,
  -- When the key was last chosen as a recipient.
  last_used_at TEXT
);

-- A row lasts until its photo is stored as requested, or until the user dismisses its notice.
-- It has no foreign keys, because it must outlive its directory.
CREATE TABLE capture_jobs (
  id TEXT PRIMARY KEY,
  burst_index INTEGER NOT NULL,
  state TEXT NOT NULL,
  temp_path TEXT NOT NULL,
  error TEXT,
  captured_at TEXT NOT NULL,
  inner_file_name TEXT NOT NULL,
  file_id TEXT NOT NULL,
  directory_id TEXT NOT NULL,
  location TEXT NOT NULL,
  -- Separated by spaces.
  recipient_key_ids TEXT NOT NULL,
  armor INTEGER NOT NULL,
  sign INTEGER NOT NULL,
  is_signed INTEGER NOT NULL,
  ciphertext_sha256 TEXT,
  has_skipped_recipient INTEGER NOT NULL,
  is_redirected INTEGER NOT NULL
);
`;
