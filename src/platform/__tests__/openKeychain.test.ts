import { Buffer } from 'buffer';
import { Linking } from 'react-native';

import type { OpenKeychainRequest, OpenKeychainResponse } from '@/types/openKeychain';

import {
  nativeOpenKeychain,
  type NativeResponse,
  type NativeSuccess,
} from '../../../modules/openkeychain';
import { openKeychain, openKeychainLauncher } from '../openKeychain';

jest.mock('../../../modules/openkeychain', () => ({
  nativeOpenKeychain: {
    isInstalled: jest.fn(),
    executeRequest: jest.fn(),
    launchPrompt: jest.fn(),
    openApp: jest.fn(),
    openKeyImport: jest.fn(),
  },
}));

const nativeModule = jest.mocked(nativeOpenKeychain);
const openUrl = jest.mocked(Linking.openURL);

const KEY_ID = 'F00000000000000A';
const BYTES = Uint8Array.of(1, 2, 3);
const REQUEST: OpenKeychainRequest = { action: 'DECRYPT_VERIFY', timeoutMs: 30_000 };
const EMPTY_SUCCESS: NativeSuccess = {
  status: 'success',
  signKeyId: null,
  primaryUserId: null,
  keyIds: null,
  detachedSignature: null,
  decryptionResult: null,
  signatureResult: null,
  signatureKeyId: null,
  signatureUserId: null,
  originalFilename: null,
  outputBytes: null,
};
const UNCONVERTED_FIELDS = {
  status: 'success' as const,
  signKeyId: KEY_ID,
  keyIds: [KEY_ID],
  detachedSignature: BYTES,
  decryptionResult: 0,
  signatureResult: 0,
  signatureKeyId: KEY_ID,
  outputBytes: new Uint8Array(),
};

const encodeText = (text: string) => new Uint8Array(Buffer.from(text));
const createNativeError = (code: string) => Object.assign(new Error('Call rejected'), { code });

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.executeRequest.mockResolvedValue(EMPTY_SUCCESS);
  openUrl.mockResolvedValue(undefined);
});

describe('openKeychain', () => {
  test.each([true, false])('reports isInstalled as %s', async (isInstalled) => {
    nativeModule.isInstalled.mockResolvedValue(isInstalled);

    expect(await openKeychain.isInstalled()).toBe(isInstalled);
  });

  test('sends a file by path, with no bytes', async () => {
    const request = { ...REQUEST, inputPath: '/a #1.asc', outputPath: '/a.jpg', promptId: 2 };

    await openKeychain.executeRequest(request);

    expect(nativeModule.executeRequest).toHaveBeenCalledWith(request, null, null);
  });

  test('sends Buffers as plain byte arrays outside the request record', async () => {
    const detachedSignature = Buffer.from([0, 1, 2, 3, 4]).subarray(1, 4);

    await openKeychain.executeRequest({
      ...REQUEST,
      inputBytes: Buffer.from(''),
      detachedSignature,
    });

    expect(nativeModule.executeRequest.mock.lastCall).toStrictEqual([
      REQUEST,
      new Uint8Array(),
      BYTES,
    ]);
  });

  test.each<[string, NativeResponse, OpenKeychainResponse]>([
    ['omits the null fields of a success', EMPTY_SUCCESS, { status: 'success' }],
    [
      'returns every field of a success, with text decoded',
      {
        ...UNCONVERTED_FIELDS,
        primaryUserId: encodeText('Owner'),
        signatureUserId: encodeText('Clínica'),
        originalFilename: encodeText('領収書.jpg'),
      },
      {
        ...UNCONVERTED_FIELDS,
        primaryUserId: 'Owner',
        signatureUserId: 'Clínica',
        originalFilename: '領収書.jpg',
      },
    ],
    [
      'omits the null message of an error',
      { status: 'error', errorId: 0, message: null },
      { status: 'error', errorId: 0 },
    ],
    [
      'returns the ID of a required prompt',
      { status: 'interactionRequired', promptId: 4 },
      { status: 'interactionRequired', promptId: 4 },
    ],
  ])('%s', async (_behaviour, nativeResponse, expected) => {
    nativeModule.executeRequest.mockResolvedValue(nativeResponse);

    expect(await openKeychain.executeRequest(REQUEST)).toStrictEqual(expected);
  });

  test.each([
    ['keyManagerTimeout', 'keyManagerTimeout'],
    ['contentTooLarge', 'contentTooLarge'],
    ['fileNotFound', 'fileNotFound'],
    ['diskFull', 'diskFull'],
    ['storageFailed', 'storageFailed'],
    ['ERR_UNEXPECTED', 'keyManagerUnavailable'],
  ])('maps the native code %s to %s', async (nativeCode, expectedCode) => {
    nativeModule.executeRequest.mockRejectedValue(createNativeError(nativeCode));

    await expect(openKeychain.executeRequest(REQUEST)).rejects.toMatchObject({
      name: 'AppError',
      code: expectedCode,
    });
  });

  test.each(['confirmed', 'canceled'] as const)('resolves a %s prompt', async (promptResult) => {
    nativeModule.launchPrompt.mockResolvedValue(promptResult);

    expect(await openKeychain.launchPrompt(4)).toBe(promptResult);
    expect(nativeModule.launchPrompt).toHaveBeenCalledWith(4);
  });
});

describe('openKeychainLauncher', () => {
  test('reports keyManagerUnavailable when the app cannot be opened', async () => {
    nativeModule.openApp.mockRejectedValue(createNativeError('ERR_UNEXPECTED'));

    await expect(openKeychainLauncher.openApp()).rejects.toMatchObject({
      code: 'keyManagerUnavailable',
    });
  });

  test('opens the listing in the store app', async () => {
    await openKeychainLauncher.openStorePage();

    expect(openUrl.mock.calls).toEqual([['market://details?id=org.sufficientlysecure.keychain']]);
  });

  test('opens the F-Droid page when no store app is installed', async () => {
    openUrl.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

    await openKeychainLauncher.openStorePage();

    expect(openUrl).toHaveBeenLastCalledWith(
      'https://f-droid.org/packages/org.sufficientlysecure.keychain/',
    );
  });

  test('sends a key to import as a plain byte array', async () => {
    await openKeychainLauncher.openKeyImport(Buffer.from(BYTES));

    expect(nativeModule.openKeyImport.mock.lastCall?.[0]).toStrictEqual(BYTES);
  });
});
