import type { SignatureStatus } from './keys';

export const STORAGE_LOCATIONS = ['appPublic', 'private', 'download', 'pictures', 'dcim'] as const;
export type StorageLocation = (typeof STORAGE_LOCATIONS)[number];

export interface DirectoryEntry {
  id: string;
  /** Null for the root of a location, whose `id` is the location itself. */
  parentId: string | null;
  location: StorageLocation;
  name: string;
  path: string;
  createdAt: string;
}

export interface FileTotals {
  fileCount: number;
  encryptedCount: number;
  sizeBytes: number;
}

/** A directory as a list shows it. The totals include its subdirectories. */
export interface DirectorySummary extends DirectoryEntry {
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

export interface SignatureState {
  signed: boolean;
  sigStatus: SignatureStatus;
  signerKeyId: string | null;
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

/** The set of files that a list shows and that Viewer pages through. */
export type FileScope = { type: 'directory'; directoryId: string };

/** The subject of a file action. */
export interface FileSelection {
  files: FileEntry[];
  directories: DirectoryEntry[];
}
