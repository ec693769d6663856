export const SEARCH_AND_TRASH_MIGRATION = `
-- SQLite cannot fold accents, so older rows hold null until the first search fills them.
ALTER TABLE files ADD COLUMN search_name TEXT;
ALTER TABLE directories ADD COLUMN search_name TEXT;
CREATE INDEX files_without_search_name ON files (id) WHERE search_name IS NULL;
CREATE INDEX directories_without_search_name ON directories (id) WHERE search_name IS NULL;
-- A substring search is a scan. This index has every column that the scan reads.
CREATE INDEX files_for_search ON files (
  sort_date, search_name, directory_id, recipient_key_ids, kind, sig_status, contains_plaintext,
  size_bytes
) WHERE is_missing = 0;

ALTER TABLE files ADD COLUMN is_favorite INTEGER NOT NULL DEFAULT 0;
ALTER TABLE directories ADD COLUMN is_favorite INTEGER NOT NULL DEFAULT 0;
CREATE INDEX favorite_files_by_date ON files (sort_date, id) WHERE is_favorite = 1;
CREATE INDEX favorite_files_by_sort_key ON files (sort_key, id) WHERE is_favorite = 1;
CREATE INDEX favorite_files_by_size ON files (size_bytes, id) WHERE is_favorite = 1;

-- Set on every directory inside the trash.
ALTER TABLE directories ADD COLUMN trashed_at TEXT;
-- Set on the top row of a trash item, which has no parent: 'directory' for a deleted directory,
-- 'file' for the directory that holds a deleted file with its notes and signatures.
ALTER TABLE directories ADD COLUMN trash_item_type TEXT;
-- Set while the rows of a trash item may differ from the disk.
ALTER TABLE directories ADD COLUMN is_trash_pending INTEGER NOT NULL DEFAULT 0;
-- Set on the files that Trash lists, and not on their attachments or in a deleted directory.
ALTER TABLE files ADD COLUMN deleted_at TEXT;
CREATE INDEX directories_by_trashed_at ON directories (trashed_at, path);
CREATE INDEX favorite_directories ON directories (trashed_at, sort_key) WHERE is_favorite = 1;
CREATE INDEX deleted_directories ON directories (sort_key) WHERE trash_item_type = 'directory';
CREATE INDEX pending_trash_items ON directories (id) WHERE is_trash_pending = 1;
CREATE INDEX deleted_files_by_date ON files (deleted_at, id) WHERE deleted_at IS NOT NULL;
CREATE INDEX deleted_files_by_sort_key ON files (sort_key, id) WHERE deleted_at IS NOT NULL;
CREATE INDEX deleted_files_by_size ON files (size_bytes, id) WHERE deleted_at IS NOT NULL;
`;
