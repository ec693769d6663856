export const SEARCH_AND_TRASH_MIGRATION = '';
