export const SINGLE_MESSAGE_MIGRATION = `
-- No older row tells whether its file was searched for a second message, so each starts at 0.
ALTER TABLE files ADD COLUMN is_single_message INTEGER NOT NULL DEFAULT 0;
`;
