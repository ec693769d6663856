import type { DocumentStore, IncomingFileSource, ShareSheet, SystemPicker } from './documents';
import type { FileStore, StoragePaths } from './fileStore';
import type { Camera, ImageProcessor, PdfRenderer, PermissionStatus } from './imaging';
import type { OpenKeychainLauncher, OpenKeychainModule } from './openKeychain';

export type SqlValue = string | number | null;

/**
 * One SQLite connection, whose calls must not overlap. Parameters are positional. A full disk
 * rejects with `diskFull`.
 */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Primitives for IDs, key fingerprints and the caches. OpenPGP ciphers run in OpenKeychain. */
export interface CryptoProvider {
  createUuid(): string;
  computeSha1(bytes: Uint8Array): Promise<Uint8Array>;
  /** Returns a random 256-bit key as hex. */
  generateAesKey(): Promise<string>;
  /** Returns the random 12-byte nonce, the ciphertext and the 16-byte tag, concatenated. */
  encryptAesGcm(keyHex: string, plaintext: Uint8Array): Promise<Uint8Array>;
  /** Returns null when `ciphertext` fails authentication under `keyHex`. */
  decryptAesGcm(keyHex: string, ciphertext: Uint8Array): Promise<Uint8Array | null>;
}

export interface PurgeRequest {
  /** Each of these is emptied. */
  directoryPaths: string[];
  /** Its files move to `encryptedDirectory`, encrypted under a device key. */
  frameDirectory: string;
  encryptedDirectory: string;
  delayMs: number;
}

/** A native job, which runs while JS timers are stopped and after the process has died. */
export interface PurgeScheduler {
  /** Replaces a pending purge. */
  schedulePurge(request: PurgeRequest): Promise<void>;
  cancelPurge(): Promise<void>;
  /** Writes a copy of a frame as the job does. */
  encryptFrame(framePath: string, encryptedPath: string): Promise<void>;
  /** Deletes `encryptedPath` only if its device key is gone. */
  decryptFrame(encryptedPath: string, framePath: string): Promise<void>;
}

export interface WindowTheme {
  /** Shows behind screen transitions and the keyboard. */
  backgroundColor: string;
  /** Selects the style of the navigation bar. */
  isDark: boolean;
}

export interface Device {
  appVersion: string;
  vibrateOnce(): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Applies only where `StoragePaths.legacyDirectories` is set. */
  getStoragePermission(): Promise<PermissionStatus>;
  requestStoragePermission(): Promise<PermissionStatus>;
  /** Sets or clears FLAG_SECURE. Every launch starts with it set. */
  setScreenCaptureBlocked(isBlocked: boolean): Promise<void>;
  setWindowTheme(theme: WindowTheme): Promise<void>;
}

export type AuthenticationResult = 'success' | 'canceled' | 'lockedOut' | 'failed';

/** The device's biometrics, with its screen lock as the fallback. */
export interface Authenticator {
  hasScreenLock(): Promise<boolean>;
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
}

export interface Uptime {
  /** Changes with each start of the device. */
  bootCount: number;
  /** The time since that start, sleep included. Setting the date does not change it. */
  uptimeMs: number;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
  getUptime(): Promise<Uptime>;
}

/** Everything that the app needs from the device. An entry point creates it. */
export interface Adapters {
  authenticator: Authenticator;
  camera: Camera;
  clock: Clock;
  cryptoProvider: CryptoProvider;
  device: Device;
  documentStore: DocumentStore;
  fileStore: FileStore;
  imageProcessor: ImageProcessor;
  incomingFileSource: IncomingFileSource;
  openKeychain: OpenKeychainModule;
  openKeychainLauncher: OpenKeychainLauncher;
  pdfRenderer: PdfRenderer;
  /** async-storage. */
  preferenceStore: KeyValueStore;
  purgeScheduler: PurgeScheduler;
  /** expo-secure-store. */
  secretStore: KeyValueStore;
  shareSheet: ShareSheet;
  sqlConnection: SqlConnection;
  storagePaths: StoragePaths;
  systemPicker: SystemPicker;
}
