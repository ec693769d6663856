import { Buffer } from 'buffer';
import { Linking } from 'react-native';
import { z } from 'zod/v3';

import type {
  OpenKeychainLauncher,
  OpenKeychainModule,
  OpenKeychainResponse,
} from '@/types/openKeychain';

import { nativeOpenKeychain, type NativeResponse } from '../../modules/openkeychain';
import { mapNativeErrors } from './nativeErrors';

const PACKAGE_NAME = 'org.sufficientlysecure.keychain';
const STORE_APP_URL = `market://details?id=${PACKAGE_NAME}`;
const STORE_WEB_URL = `https://f-droid.org/packages/${PACKAGE_NAME}/`;

const bytesSchema = z.instanceof(Uint8Array);
const utf8TextSchema = bytesSchema.transform((bytes) => Buffer.from(bytes).toString('utf8'));

const responseSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('success'),
    signKeyId: z.string().optional(),
    primaryUserId: utf8TextSchema.optional(),
    keyIds: z.array(z.string()).optional(),
    detachedSignature: bytesSchema.optional(),
    decryptionResult: z.number().optional(),
    signatureResult: z.number().optional(),
    signatureKeyId: z.string().optional(),
    signatureUserId: utf8TextSchema.optional(),
    originalFilename: utf8TextSchema.optional(),
    outputBytes: bytesSchema.optional(),
  }),
  z.object({ status: z.literal('error'), errorId: z.number(), message: z.string().optional() }),
  z.object({ status: z.literal('interactionRequired'), promptId: z.number() }),
]);

function parseResponse(response: NativeResponse): OpenKeychainResponse {
  const presentFields = Object.entries(response).filter(([, value]) => value !== null);
  return responseSchema.parse(Object.fromEntries(presentFields));
}

/** Expo identifies a typed array by its constructor name, so it rejects a `Buffer`. */
function toNativeBytes(bytes: Uint8Array): Uint8Array {
  return new Uint8Array(bytes);
}

function callKeyManager<T>(operation: () => Promise<T>): Promise<T> {
  return mapNativeErrors(operation, 'keyManagerUnavailable');
}

export const openKeychain: OpenKeychainModule = {
  isInstalled: () => callKeyManager(() => nativeOpenKeychain.isInstalled()),

  executeRequest: ({ inputBytes, detachedSignature, ...request }) =>
    callKeyManager(async () => {
      const response = await nativeOpenKeychain.executeRequest(
        request,
        inputBytes ? toNativeBytes(inputBytes) : null,
        detachedSignature ? toNativeBytes(detachedSignature) : null,
      );
      return parseResponse(response);
    }),

  launchPrompt: (promptId) => callKeyManager(() => nativeOpenKeychain.launchPrompt(promptId)),
};

export const openKeychainLauncher: OpenKeychainLauncher = {
  openApp: () => callKeyManager(() => nativeOpenKeychain.openApp()),

  // A phone without a store app has no handler for `market:` URLs.
  openStorePage: () =>
    callKeyManager(() =>
      Linking.openURL(STORE_APP_URL).catch(() => Linking.openURL(STORE_WEB_URL)),
    ),

  openKeyImport: (keyBytes) =>
    callKeyManager(() => nativeOpenKeychain.openKeyImport(toNativeBytes(keyBytes))),
};
