/** Intent actions, without the prefix `org.openintents.openpgp.action.`. */
export type OpenKeychainAction =
  | 'CHECK_PERMISSION'
  | 'GET_SIGN_KEY_ID'
  | 'GET_KEY_IDS'
  | 'GET_KEY'
  | 'ENCRYPT'
  | 'SIGN_AND_ENCRYPT'
  | 'DECRYPT_VERIFY'
  | 'DETACHED_SIGN';

/** One `execute` call. Key IDs are 16 uppercase hex digits. An absent field sends no extra. */
export interface OpenKeychainRequest {
  action: OpenKeychainAction;
  /** Limits binding and executing, and restarts whenever output arrives. */
  timeoutMs: number;
  keyId?: string;
  keyIds?: string[];
  signKeyId?: string;
  userId?: string;
  asciiArmor?: boolean;
  enableCompression?: boolean;
  originalFilename?: string;
  detachedSignature?: Uint8Array;
  inputPath?: string;
  inputBytes?: Uint8Array;
  /** Truncated at the start of the call. It may hold partial output after any failure. */
  outputPath?: string;
  /**
   * More output than this rejects with `contentTooLarge`. Without `outputPath`, setting it returns
   * the output as `outputBytes`; with neither field the output is discarded.
   */
  maxOutputBytes?: number;
  /** The confirmed prompt whose result extras are added to this retry. */
  promptId?: number;
}

export interface OpenKeychainSuccess {
  status: 'success';
  signKeyId?: string;
  primaryUserId?: string;
  keyIds?: string[];
  detachedSignature?: Uint8Array;
  /** `OpenPgpDecryptionResult.getResult()`. */
  decryptionResult?: number;
  /** `OpenPgpSignatureResult.getResult()`. */
  signatureResult?: number;
  signatureKeyId?: string;
  signatureUserId?: string;
  /** The file name in the literal packet. */
  originalFilename?: string;
  outputBytes?: Uint8Array;
}

export type OpenKeychainResponse =
  | OpenKeychainSuccess
  | { status: 'error'; errorId: number; message?: string }
  | { status: 'interactionRequired'; promptId: number };

/** Transport to the OpenKeychain app. Concurrent calls are unsafe: the caller serializes them. */
export interface OpenKeychainModule {
  isInstalled(): Promise<boolean>;
  /**
   * Rejects with an `AppError`: `keyManagerUnavailable`, `keyManagerTimeout`, `contentTooLarge`, or
   * a `FileStore` code for a failure to read `inputPath` or to write `outputPath`.
   */
  executeRequest(request: OpenKeychainRequest): Promise<OpenKeychainResponse>;
  /** Shows the latest prompt; earlier ones are invalid. It has no timeout. */
  launchPrompt(promptId: number): Promise<'confirmed' | 'canceled'>;
}

/** Opens screens that belong to OpenKeychain or to the app store. */
export interface OpenKeychainLauncher {
  openApp(): Promise<void>;
  openStorePage(): Promise<void>;
  openKeyImport(keyBytes: Uint8Array): Promise<void>;
}
