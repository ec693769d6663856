import { MIB } from './limits';

export const MAX_ZIP_BYTES = 512 * MIB;
export const MAX_ZIP_ENTRY_COUNT = 10_000;
export const MAX_UNZIPPED_BYTES = 2048 * MIB;
