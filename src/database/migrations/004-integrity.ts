export const INTEGRITY_MIGRATION = `
CREATE TABLE integrity_checks (
  id INTEGER PRIMARY KEY,
  -- Null while the check can be resumed.
  finished_at TEXT,
  unreadable_directory_count INTEGER NOT NULL DEFAULT 0
);

-- The latest result of each file. A vanished file has one once a check has searched for it.
CREATE TABLE file_checks (
  file_id TEXT PRIMARY KEY REFERENCES files (id) ON DELETE CASCADE,
  -- The latest integrity check when the row was written.
  check_id INTEGER,
  -- Null if the file could not be read.
  actual_sha256 TEXT,
  error_code TEXT
) WITHOUT ROWID;

-- A result describes one state of a file, so it ends with that state.
CREATE TRIGGER file_checks_after_file_update
AFTER UPDATE OF sha256, size_bytes, modified_at, is_missing, sig_status ON files
WHEN new.sha256 IS NOT old.sha256 OR new.size_bytes != old.size_bytes
  OR new.modified_at != old.modified_at OR new.is_missing != old.is_missing
  OR (new.sig_status = 'invalid') != (old.sig_status = 'invalid')
BEGIN
  DELETE FROM file_checks WHERE file_id = new.id;
END;

-- A scan sees a file that another app moved as one vanished file and one new file. The first hash
-- of the new one identifies them, before the app can replace or delete it.
CREATE INDEX missing_files_by_size ON files (size_bytes) WHERE is_missing = 1;
CREATE TRIGGER files_after_first_hash AFTER UPDATE OF sha256 ON files
WHEN old.sha256 IS NULL AND new.sha256 IS NOT NULL
BEGIN
  DELETE FROM files WHERE is_missing = 1 AND size_bytes = new.size_bytes
    AND coalesce(sha256 = new.sha256, modified_at = new.modified_at);
END;

-- Has one row from the start of a key rotation until it has tried every file.
CREATE TABLE pending_rotation (owner_key_id TEXT NOT NULL);

CREATE TABLE rotation_failures (
  file_id TEXT PRIMARY KEY REFERENCES files (id) ON DELETE CASCADE,
  error_code TEXT NOT NULL
) WITHOUT ROWID;

-- Detached signatures to delete once their file has the hash replacement_sha256.
CREATE TABLE stale_signatures (
  signature_id TEXT PRIMARY KEY REFERENCES files (id) ON DELETE CASCADE,
  replacement_sha256 TEXT NOT NULL
) WITHOUT ROWID;
`;
