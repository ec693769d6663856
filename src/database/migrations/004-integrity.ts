export const INTEGRITY_MIGRATION = '';
