export const BACKUP_MESSAGES = {};
