import type { SignatureStatus } from './keys';

export const STORAGE_LOCATIONS = ['appPublic', 'private', 'download', 'pictures', 'dcim'] as const;
export type StorageLocation = (typeof STORAGE_LOCATIONS)[number];

export interface DirectoryEntry {
  id: string;
  /** Null for the root of a location, whose `id` is the location itself, and for a trash item. */
  parentId: string | null;
  location: StorageLocation;
  name: string;
  path: string;
  createdAt: string;
  isFavorite: boolean;
  /** Null outside the trash. */
  trashedAt: string | null;
}

export interface FileTotals {
  fileCount: number;
  encryptedCount: number;
  sizeBytes: number;
}

/** A directory as a list shows it. The totals include its subdirectories. */
export interface DirectorySummary extends DirectoryEntry {
  parentName: string | null;
  fileCount: number;
  sizeBytes: number;
  hasNote: boolean;
}

export type FileKind = 'photo' | 'note' | 'zip' | 'document';

/** What the name and the leading bytes of a file tell, without the key manager. */
export interface FileProperties {
  kind: FileKind;
  encrypted: boolean;
  /** False for ciphertext, signatures, public keys and ZIPs that hold only those. */
  containsPlaintext: boolean;
  armor: boolean;
  /** The IDs in the message header, which are usually subkey IDs. */
  recipientKeyIds: string[];
}

/** What only writing or opening a file tells. */
export interface SignatureState {
  signed: boolean;
  sigStatus: SignatureStatus;
  signerKeyId: string | null;
  /** True once the bytes are known to hold no second message, which the key manager would ignore. */
  isSingleMessage: boolean;
}

/** The columns of a row in `files`. Times are ISO 8601. */
export interface FileRecord extends FileProperties, SignatureState {
  id: string;
  directoryId: string;
  name: string;
  sizeBytes: number;
  /** Of the stored bytes as the app wrote or first verified them. Null until then. */
  sha256: string | null;
  capturedAt: string | null;
  modifiedAt: string;
}

export interface FileEntry extends FileRecord {
  location: StorageLocation;
  path: string;
  directoryName: string;
  isFavorite: boolean;
  /** Null outside the trash. */
  trashedAt: string | null;
  hasNote: boolean;
  /** For an attached note, the ID of its file or directory. */
  noteTargetId: string | null;
  noteTargetType: FileKind | 'directory' | null;
  thumbnailId: string | null;
}

export const SORT_FIELDS = ['date', 'name', 'size'] as const;

export interface FileSort {
  field: (typeof SORT_FIELDS)[number];
  isDescending: boolean;
}

export type SearchFilter = 'all' | FileKind | 'needsAttention';

export interface SearchScope {
  type: 'search';
  query: string;
  filter: SearchFilter;
}

interface ScopeFilters {
  /** Keeps the entries whose names contain it. */
  query?: string;
  /** Any value but `all` keeps no directory. */
  filter?: SearchFilter;
}

export interface DirectoryScope extends ScopeFilters {
  type: 'directory';
  directoryId: string;
}

export interface CollectionScope extends ScopeFilters {
  type: 'favorites' | 'trash';
}

/** The set of files that a list shows and that Viewer pages through. */
export type FileScope = DirectoryScope | CollectionScope | SearchScope;

/** The subject of a file action. */
export interface FileSelection {
  files: FileEntry[];
  directories: DirectoryEntry[];
}
