import { DEFAULT_LOCATION } from '@/constants/locations';
import type { DirectorySummary, FileEntry } from '@/types/files';

const TIMESTAMP = '2027-01-01T12:00:00.000Z';

/** Returns the entry of an encrypted, unsigned photo that exists nowhere on disk. */
export function buildFileEntry(overrides: Partial<FileEntry> = {}): FileEntry {
  const { name = 'Receipt.jpg.asc' } = overrides;
  return {
    id: name,
    name,
    directoryId: DEFAULT_LOCATION,
    location: DEFAULT_LOCATION,
    path: `/${name}`,
    directoryName: 'App folder',
    isFavorite: false,
    trashedAt: null,
    kind: 'photo',
    encrypted: true,
    containsPlaintext: false,
    armor: true,
    recipientKeyIds: [],
    signed: false,
    sigStatus: 'none',
    signerKeyId: null,
    isSingleMessage: true,
    sizeBytes: 1000,
    sha256: null,
    capturedAt: null,
    modifiedAt: TIMESTAMP,
    hasNote: false,
    noteTargetId: null,
    noteTargetType: null,
    thumbnailId: null,
    ...overrides,
  };
}

export function buildDirectorySummary(name: string, sizeBytes = 0): DirectorySummary {
  return {
    id: name,
    name,
    parentId: DEFAULT_LOCATION,
    location: DEFAULT_LOCATION,
    path: `/${name}`,
    createdAt: TIMESTAMP,
    isFavorite: false,
    trashedAt: null,
    parentName: 'App folder',
    fileCount: 0,
    sizeBytes,
    hasNote: false,
  };
}
