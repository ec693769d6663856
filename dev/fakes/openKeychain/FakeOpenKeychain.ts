import type { FileStore } from '@/types/fileStore';
import type {
  OpenKeychainAction,
  OpenKeychainLauncher,
  OpenKeychainModule,
  OpenKeychainRequest,
  OpenKeychainResponse,
} from '@/types/openKeychain';
import { AppError } from '@/utils/errors';

import type { KeyPair } from './generateKeys';
import { Hold } from './Hold';
import { KeychainState, type Availability } from './KeychainState';
import { getKeyId, getUserId } from './keyProperties';
import { parseKeys, toBytes } from './openPgpData';
import { createFailure, type OperationResult } from './operationResult';
import { PromptController } from './PromptController';
import type { PromptChoice, PromptHandler, PromptResult, PromptType } from './prompts';
import { runOperation } from './runOperation';

type RequestMatcher = OpenKeychainAction | ((request: OpenKeychainRequest) => boolean);

interface RequestHook {
  matcher: RequestMatcher;
  /** A returned result replaces the operation. */
  interceptRequest: () => Promise<OperationResult | void>;
}

/**
 * The OpenKeychain transport on openpgp.js, with the unsafe behaviors that the key service has to
 * guard against. It starts installed, with no keys and no access granted, and confirms every prompt.
 */
export class FakeOpenKeychain implements OpenKeychainModule, OpenKeychainLauncher {
  private readonly state = new KeychainState();
  private readonly prompts = new PromptController(this.state);
  private readonly requestHooks = new Set<RequestHook>();
  private activeCallName: string | null = null;

  /** Every request, retries included. */
  readonly requestLog: OpenKeychainRequest[] = [];
  /** Every prompt that was shown. */
  readonly promptLog = this.prompts.launchedPrompts;

  constructor(private readonly fileStore: FileStore) {}

  async isInstalled(): Promise<boolean> {
    return this.state.availability !== 'notInstalled';
  }

  executeRequest(request: OpenKeychainRequest): Promise<OpenKeychainResponse> {
    return this.runExclusively(request.action, async () => {
      this.requestLog.push(request);
      const { inputPath, inputBytes = new Uint8Array(), outputPath, promptId } = request;
      if (outputPath) await this.fileStore.writeBytes(outputPath, new Uint8Array());
      this.assertAvailable(request);
      const input = toBytes(inputPath ? await this.fileStore.readBytes(inputPath) : inputBytes);
      const requestWithExtras = { ...request, ...this.prompts.takeExtras(promptId) };

      const result =
        (await this.takeRequestHook(request)?.interceptRequest()) ??
        (await runOperation(this.state, requestWithExtras, input));
      if ('prompt' in result) {
        return { status: 'interactionRequired', promptId: this.prompts.issuePrompt(result.prompt) };
      }
      return this.deliverOutput(request, result.response, result.output);
    });
  }

  launchPrompt(promptId: number): Promise<PromptResult> {
    return this.runExclusively('launchPrompt', () => this.prompts.launchPrompt(promptId));
  }

  async openApp(): Promise<void> {
    if (!(await this.isInstalled())) {
      throw new AppError('keyManagerUnavailable', 'OpenKeychain is not installed');
    }
    if (this.state.availability === 'unreachable') this.state.availability = 'available';
  }

  async openStorePage(): Promise<void> {
    if (this.state.availability === 'notInstalled') this.state.availability = 'available';
  }

  /** Imports every public or secret key in `keyBytes`, armored or binary. */
  async openKeyImport(keyBytes: Uint8Array): Promise<void> {
    await this.openApp();
    // OpenKeychain reports unreadable keys on its own screen, never to the caller.
    const keys = await parseKeys(keyBytes).catch(() => []);
    for (const key of keys) {
      if (key.keyPacket.version === 4) await this.state.mergeKey(key);
    }
  }

  // Controls for tests and the preview.

  /** Replaces a stored copy of the key, so it also removes that copy's secret part. */
  addPublicKey({ publicKey }: KeyPair): void {
    this.state.storeKey(publicKey);
  }

  addSecretKey({ privateKey }: KeyPair): void {
    this.state.storeKey(privateKey);
  }

  removeKey(keyId: string): void {
    this.state.keysById.delete(keyId);
  }

  /** Keeps the public part. */
  removeSecretKey(keyId: string): void {
    this.state.storeKey(this.getSecretKey(keyId).toPublic());
  }

  listKeys(): { keyId: string; userId: string; hasSecretKey: boolean }[] {
    return this.state.listKeys().map((key) => ({
      keyId: getKeyId(key),
      userId: getUserId(key),
      hasSecretKey: key.isPrivate(),
    }));
  }

  /** Returns the armored secret key, without a passphrase. */
  exportSecretKey(keyId: string): string {
    return this.getSecretKey(keyId).armor();
  }

  /** Registers the app and allows it to use the secret keys `keyIds`. */
  grantAccess(...keyIds: string[]): void {
    this.state.grantAccess(keyIds);
  }

  revokeAccess(): void {
    this.state.isRegistered = false;
    this.state.allowedKeyIds.clear();
  }

  getAvailability(): Availability {
    return this.state.availability;
  }

  /** `openStorePage` ends `notInstalled`, and `openApp` ends `unreachable`. */
  setAvailability(availability: Availability): void {
    this.state.availability = availability;
  }

  /** Locks every secret key until a passphrase prompt is confirmed. */
  requirePassphrase({ promptResult = 'confirmed' }: { promptResult?: PromptResult } = {}): void {
    this.state.isLocked = true;
    this.setPromptChoice('passphrase', { result: promptResult });
  }

  /** Sets the answer to every later prompt of `type`. */
  setPromptChoice(type: PromptType, choice: PromptChoice): void {
    this.prompts.choices.set(type, choice);
  }

  /** `handler` answers every prompt, overriding `setPromptChoice`. Null removes it. */
  setPromptHandler(handler: PromptHandler | null): void {
    this.prompts.handler = handler;
  }

  /** Keeps the next prompt of `type` open until the hold is released. */
  holdNextPrompt(type: PromptType): Hold {
    const hold = new Hold();
    this.prompts.holds.set(type, hold);
    return hold;
  }

  /** Pauses the next matching request, after it has read its input, until the hold is released. */
  holdNextRequest(matcher: RequestMatcher): Hold {
    const hold = new Hold();
    this.requestHooks.add({ matcher, interceptRequest: () => hold.waitForRelease() });
    return hold;
  }

  /** The next matching request rejects with `error` or, without one, gets an error response. */
  failNextRequest(matcher: RequestMatcher, error?: Error): void {
    const interceptRequest = async () => {
      if (error) throw error;
      return createFailure('Injected failure');
    };
    this.requestHooks.add({ matcher, interceptRequest });
  }

  /** Returns the keys, the permissions and the availability as JSON. */
  exportState(): string {
    return this.state.exportJson();
  }

  importState(json: string): Promise<void> {
    return this.state.importJson(json);
  }

  private getSecretKey(keyId: string) {
    const key = this.state.keysById.get(keyId);
    if (!key?.isPrivate()) throw new Error(`No secret key is stored for keyId=${keyId}`);
    return key;
  }

  private async runExclusively<Result>(callName: string, runCall: () => Promise<Result>) {
    if (this.activeCallName) {
      throw new Error(`Concurrent OpenKeychain calls: ${callName} during ${this.activeCallName}`);
    }
    this.activeCallName = callName;
    try {
      return await runCall();
    } finally {
      this.activeCallName = null;
    }
  }

  private assertAvailable({ action, timeoutMs }: OpenKeychainRequest): void {
    const { availability } = this.state;
    if (availability === 'noResponse') {
      throw new AppError('keyManagerTimeout', `${action} timed out (timeoutMs=${timeoutMs})`);
    }
    if (availability !== 'available') {
      throw new AppError('keyManagerUnavailable', `Binding failed (availability=${availability})`);
    }
  }

  private takeRequestHook(request: OpenKeychainRequest): RequestHook | undefined {
    const hook = [...this.requestHooks].find(({ matcher }) =>
      typeof matcher === 'string' ? matcher === request.action : matcher(request),
    );
    if (hook) this.requestHooks.delete(hook);
    return hook;
  }

  private async deliverOutput(
    { outputPath, maxOutputBytes }: OpenKeychainRequest,
    response: OpenKeychainResponse,
    output: Uint8Array = new Uint8Array(),
  ): Promise<OpenKeychainResponse> {
    if (outputPath && output.length > 0) {
      await this.fileStore.writeBytes(outputPath, output.subarray(0, maxOutputBytes));
    }
    if (maxOutputBytes === undefined) return response;
    if (output.length > maxOutputBytes) {
      throw new AppError('contentTooLarge', `Output exceeds maxOutputBytes=${maxOutputBytes}`);
    }
    if (outputPath || response.status !== 'success') return response;
    return { ...response, outputBytes: output };
  }
}
