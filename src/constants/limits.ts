export const KIB = 1024;
export const MIB = 1024 * KIB;

export const KEY_SERVICE_TIMEOUT_MS = 30_000;
export const BACKGROUND_TIMEOUT_MS = 60_000;

export const MIN_FREE_BYTES = 50_000_000;
export const MAX_HEADER_BYTES = 64 * KIB;
export const MAX_NOTE_BYTES = 1024 * KIB;

export const MAX_NAME_LENGTH = 64;
export const MAX_FILE_NAME_BYTES = 255;
export const MAX_DIRECTORY_DEPTH = 32;
export const MAX_CACHED_STATEMENT_COUNT = 200;
