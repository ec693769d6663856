const CLASS_COLUMNS = `directory_id, is_missing, kind, encrypted, contains_plaintext, signed,
  sig_status, is_favorite, check_state, recipient_key_ids`;
const OLD_CLASS = CLASS_COLUMNS.replace(/\w+/g, 'old.$&');
const NEW_CLASS = CLASS_COLUMNS.replace(/\w+/g, 'new.$&');
const ADD_ON_CONFLICT = `ON CONFLICT DO UPDATE
  SET file_count = file_count + excluded.file_count, size_bytes = size_bytes + excluded.size_bytes`;

const CHECK_STATE = `
-- Mirrors file_checks: 'none' without a row, 'failed' with an error_code, otherwise 'passed'.
ALTER TABLE files ADD COLUMN check_state TEXT NOT NULL DEFAULT 'none';
UPDATE files SET check_state = iif(error_code IS NULL, 'passed', 'failed')
FROM file_checks WHERE file_id = files.id;

CREATE TRIGGER check_state_after_insert AFTER INSERT ON file_checks BEGIN
  UPDATE files SET check_state = iif(new.error_code IS NULL, 'passed', 'failed')
  WHERE id = new.file_id;
END;

CREATE TRIGGER check_state_after_delete AFTER DELETE ON file_checks BEGIN
  UPDATE files SET check_state = 'none' WHERE id = old.file_id;
END;
`;

const FILE_CLASSES = `
-- A class is the files that agree in every column of this key. Maintained by triggers.
CREATE TABLE file_classes (
  directory_id TEXT NOT NULL,
  is_missing INTEGER NOT NULL,
  kind TEXT NOT NULL,
  encrypted INTEGER NOT NULL,
  contains_plaintext INTEGER NOT NULL,
  signed INTEGER NOT NULL,
  sig_status TEXT NOT NULL,
  is_favorite INTEGER NOT NULL,
  check_state TEXT NOT NULL,
  recipient_key_ids TEXT NOT NULL,
  file_count INTEGER NOT NULL,
  size_bytes INTEGER NOT NULL,
  PRIMARY KEY (${CLASS_COLUMNS})
) WITHOUT ROWID;
INSERT INTO file_classes
SELECT ${CLASS_COLUMNS}, count(*), sum(size_bytes) FROM files NOT INDEXED GROUP BY ${CLASS_COLUMNS};

-- With directory_id first, the planner would prefer this index for lookups by name.
CREATE INDEX files_by_class ON files (
  check_state, directory_id, is_missing, kind, encrypted, contains_plaintext, signed, sig_status,
  is_favorite, recipient_key_ids
);

CREATE TRIGGER file_classes_after_insert AFTER INSERT ON files BEGIN
  INSERT INTO file_classes VALUES (${NEW_CLASS}, 1, new.size_bytes) ${ADD_ON_CONFLICT};
END;

CREATE TRIGGER file_classes_after_delete AFTER DELETE ON files BEGIN
  INSERT INTO file_classes VALUES (${OLD_CLASS}, -1, -old.size_bytes) ${ADD_ON_CONFLICT};
END;

-- Both steps are upserts, because the order of this trigger and a nested update is undefined.
CREATE TRIGGER file_classes_after_update AFTER UPDATE OF ${CLASS_COLUMNS}, size_bytes ON files BEGIN
  INSERT INTO file_classes VALUES (${NEW_CLASS}, 1, new.size_bytes) ${ADD_ON_CONFLICT};
  INSERT INTO file_classes VALUES (${OLD_CLASS}, -1, -old.size_bytes) ${ADD_ON_CONFLICT};
END;

CREATE TRIGGER file_classes_after_last_file AFTER UPDATE ON file_classes
WHEN new.file_count = 0 AND new.size_bytes = 0 BEGIN
  DELETE FROM file_classes WHERE (${CLASS_COLUMNS}) = (${NEW_CLASS});
END;
`;

const NAME_SUFFIXES = `
-- Search folds more characters outside ASCII than in version 4. The first search fills these again.
UPDATE files SET search_name = NULL WHERE name GLOB '*[^ -~]*';
UPDATE directories SET search_name = NULL WHERE name GLOB '*[^ -~]*';

-- A name has at most 255 characters, and folding turns one into at most 18.
CREATE TABLE name_positions (position INTEGER PRIMARY KEY);
WITH RECURSIVE series (position) AS (
  VALUES (1) UNION ALL SELECT position + 1 FROM series WHERE position < 255 * 18
) INSERT INTO name_positions SELECT position FROM series;

-- Each suffix of the display name, which is the first line of search_name, cut to 32 characters.
CREATE VIEW computed_name_suffixes AS
SELECT substr(search_name, position, min(32, instr(search_name, char(10)) - position)) AS suffix,
  files.rowid AS file_rowid, size_bytes
FROM files CROSS JOIN name_positions ON position < instr(search_name, char(10));

-- The view, stored by triggers. A name contains a term if one of its suffixes starts with it.
-- It is no FTS table, which would keep deleted names. VACUUM may change the rowids that it holds.
CREATE TABLE name_suffixes (
  suffix TEXT NOT NULL,
  file_rowid INTEGER NOT NULL,
  -- Of the file, so that the totals of a search read no row of files.
  size_bytes INTEGER NOT NULL,
  PRIMARY KEY (suffix, file_rowid) ON CONFLICT IGNORE
) WITHOUT ROWID;
INSERT INTO name_suffixes SELECT * FROM computed_name_suffixes ORDER BY suffix, file_rowid;

CREATE TRIGGER name_suffixes_after_insert AFTER INSERT ON files BEGIN
  INSERT INTO name_suffixes SELECT * FROM computed_name_suffixes WHERE file_rowid = new.rowid;
END;

CREATE TRIGGER name_suffixes_before_delete BEFORE DELETE ON files BEGIN
  DELETE FROM name_suffixes WHERE file_rowid = old.rowid
    AND suffix IN (SELECT suffix FROM computed_name_suffixes WHERE file_rowid = old.rowid);
END;

CREATE TRIGGER name_suffixes_before_update BEFORE UPDATE OF search_name, size_bytes ON files
WHEN (new.search_name, new.size_bytes) IS NOT (old.search_name, old.size_bytes) BEGIN
  DELETE FROM name_suffixes WHERE file_rowid = old.rowid
    AND suffix IN (SELECT suffix FROM computed_name_suffixes WHERE file_rowid = old.rowid);
END;

CREATE TRIGGER name_suffixes_after_update AFTER UPDATE OF search_name, size_bytes ON files
WHEN (new.search_name, new.size_bytes) IS NOT (old.search_name, old.size_bytes) BEGIN
  INSERT INTO name_suffixes SELECT * FROM computed_name_suffixes WHERE file_rowid = new.rowid;
END;
`;

const CACHE_TOTALS = `
CREATE TABLE cache_totals (type TEXT PRIMARY KEY, size_bytes INTEGER NOT NULL) WITHOUT ROWID;
INSERT INTO cache_totals SELECT type, sum(size_bytes) FROM cache_entries GROUP BY type;

CREATE TRIGGER cache_totals_after_insert AFTER INSERT ON cache_entries BEGIN
  INSERT INTO cache_totals VALUES (new.type, new.size_bytes)
  ON CONFLICT DO UPDATE SET size_bytes = size_bytes + new.size_bytes;
END;

CREATE TRIGGER cache_totals_after_delete AFTER DELETE ON cache_entries BEGIN
  UPDATE cache_totals SET size_bytes = size_bytes - old.size_bytes WHERE type = old.type;
END;
`;

export const CLASSES_AND_SUFFIXES_MIGRATION = `
${CHECK_STATE}
${FILE_CLASSES}
${NAME_SUFFIXES}
${CACHE_TOTALS}
CREATE INDEX all_files_by_name ON files (name COLLATE NOCASE);
CREATE INDEX trashed_directories ON directories (id) WHERE trashed_at IS NOT NULL;
CREATE INDEX unscanned_directories ON directories (id)
  WHERE scanned_modified_at_ms IS NULL AND is_missing = 0;
`;
