export const BACKUP_MIGRATION = `
-- Each directory that was picked for a backup or a restore.
CREATE TABLE backup_destinations (
  id TEXT PRIMARY KEY,
  uri TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  is_current INTEGER NOT NULL DEFAULT 0,
  -- Why the last backup failed or was incomplete.
  error_code TEXT
);

-- The manifests that this install wrote or restored.
CREATE TABLE backup_manifests (
  id INTEGER PRIMARY KEY,
  destination_id TEXT NOT NULL REFERENCES backup_destinations (id),
  name TEXT NOT NULL,
  origin TEXT NOT NULL,
  created_at TEXT NOT NULL,
  UNIQUE (destination_id, name)
);

-- The objects whose hash this install has verified at the destination, by the hash of the file.
CREATE TABLE backup_objects (
  destination_id TEXT NOT NULL REFERENCES backup_destinations (id),
  sha256 TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  -- The modification time of the file when its bytes last matched sha256.
  verified_modified_at TEXT,
  object_sha256 TEXT NOT NULL,
  object_size_bytes INTEGER NOT NULL,
  PRIMARY KEY (destination_id, sha256)
) WITHOUT ROWID;

-- Objects whose removal the user confirmed and that are not deleted yet.
CREATE TABLE backup_removals (
  destination_id TEXT NOT NULL REFERENCES backup_destinations (id),
  object_sha256 TEXT NOT NULL,
  PRIMARY KEY (destination_id, object_sha256)
) WITHOUT ROWID;

-- The manifest path for which a restore created the directory.
ALTER TABLE directories ADD COLUMN restored_path TEXT;

-- 1 while a manifest at the current destination names the bytes that the file has.
ALTER TABLE files ADD COLUMN is_backed_up INTEGER NOT NULL DEFAULT 0;
CREATE INDEX files_backed_up_by_sha256 ON files (sha256) WHERE is_backed_up = 1;

CREATE TRIGGER backup_after_content_update AFTER UPDATE OF sha256, size_bytes, modified_at ON files
WHEN new.is_backed_up = 1
  AND (old.sha256, old.size_bytes, old.modified_at) IS NOT (new.sha256, new.size_bytes, new.modified_at)
BEGIN
  UPDATE files SET is_backed_up = 0 WHERE id = new.id;
END;

CREATE TRIGGER backup_after_object_delete AFTER DELETE ON backup_objects
WHEN (SELECT is_current FROM backup_destinations WHERE id = old.destination_id) BEGIN
  UPDATE files SET is_backed_up = 0 WHERE sha256 = old.sha256 AND is_backed_up = 1;
END;

-- Counts backed-up files. Maintained by triggers, so that it costs the same at any number of files.
CREATE TABLE backup_totals (
  directory_id TEXT NOT NULL REFERENCES directories (id) ON DELETE CASCADE,
  encrypted INTEGER NOT NULL,
  file_count INTEGER NOT NULL,
  PRIMARY KEY (directory_id, encrypted)
) WITHOUT ROWID;

-- Both steps are upserts, because the order of this trigger and a nested update is undefined.
CREATE TRIGGER backup_totals_after_update
AFTER UPDATE OF directory_id, encrypted, is_missing, is_backed_up ON files BEGIN
  INSERT INTO backup_totals
  SELECT old.directory_id, old.encrypted, -1 WHERE old.is_backed_up = 1 AND old.is_missing = 0
  ON CONFLICT DO UPDATE SET file_count = file_count - 1;
  INSERT INTO backup_totals
  SELECT new.directory_id, new.encrypted, 1 WHERE new.is_backed_up = 1 AND new.is_missing = 0
  ON CONFLICT DO UPDATE SET file_count = file_count + 1;
END;

CREATE TRIGGER backup_totals_after_delete AFTER DELETE ON files
WHEN old.is_backed_up = 1 AND old.is_missing = 0 BEGIN
  UPDATE backup_totals SET file_count = file_count - 1
  WHERE directory_id = old.directory_id AND encrypted = old.encrypted;
END;
`;
