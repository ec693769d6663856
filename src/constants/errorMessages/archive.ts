export const ARCHIVE_MESSAGES = {};
