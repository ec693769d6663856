/** A file of another app or of a document provider, addressed by a content URI. */
export interface ExternalFile {
  uri: string;
  /** Display name as the provider reports it. Untrusted. */
  name: string;
  sizeBytes: number | null;
}

export interface ExternalDirectory {
  uri: string;
  name: string;
}

export interface ExternalItem extends ExternalFile {
  isDirectory: boolean;
}

export type DirectoryAccess = 'available' | 'revoked' | 'missing';

/** The system pickers. Canceling gives null or an empty list. */
export interface SystemPicker {
  pickFiles(): Promise<ExternalFile[]>;
  /** Has the user create an empty document, proposing `fileName`, or choose one to overwrite. */
  pickSaveTarget(fileName: string): Promise<ExternalFile | null>;
  /** With `persistAccess` the grant survives a restart; otherwise it ends with the task. */
  pickDirectory(options: { persistAccess: boolean }): Promise<ExternalDirectory | null>;
}

/** Native I/O on content URIs. It fails with the same error codes as `FileStore`. */
export interface DocumentStore {
  /** Copies a document to `targetPath` in internal storage. */
  copyToPath(uri: string, targetPath: string): Promise<void>;
  /** Replaces the content of the document `uri` and syncs it where the provider allows. */
  copyFromPath(sourcePath: string, uri: string): Promise<void>;
  listDirectory(directoryUri: string): Promise<ExternalItem[]>;
  /** Returns the URI of the empty file. The provider picks another name if `name` is taken. */
  createFile(directoryUri: string, name: string): Promise<string>;
  /** Returns the URI of the directory. The provider picks another name if `name` is taken. */
  createDirectory(directoryUri: string, name: string): Promise<string>;
  /** Renames a child of `directoryUri` and returns its new URI. Some providers cannot rename. */
  renameDocument(uri: string, name: string, directoryUri: string): Promise<string>;
  deleteDocument(uri: string): Promise<void>;
  computeSha256(uri: string): Promise<string>;
  /** Checks a directory that was picked with `persistAccess`. */
  getDirectoryAccess(directoryUri: string): Promise<DirectoryAccess>;
}

/** Hands files to other apps. */
export interface ShareSheet {
  /** The receiving app may read `path` after this resolves. */
  shareFile(path: string, mimeType: string): Promise<void>;
  /** Sends ACTION_VIEW for a file in internal storage. Rejects with `noViewerApp` if no app can. */
  openInOtherApp(path: string, mimeType: string): Promise<void>;
}

/** Files that other apps send with "Open with" or "Share". */
export interface IncomingFileSource {
  /** Returns the files received since the last call, those of the launch intent included. */
  takeFiles(): Promise<ExternalFile[]>;
  /** Calls `listener` when `takeFiles` has new files. Returns the unsubscribe function. */
  addListener(listener: () => void): () => void;
}
