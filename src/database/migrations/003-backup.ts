export const BACKUP_MIGRATION = '';
