import { MIB } from './limits';

export const BACKUP_DIRECTORY_NAME = 'Sealfolio backup';
export const MANIFESTS_DIRECTORY_NAME = 'manifests';
export const OBJECTS_DIRECTORY_NAME = 'objects';

export const MANIFEST_VERSION = 1;
export const MAX_MANIFEST_BYTES = 64 * MIB;
