import type { OpenKeychainRequest, OpenKeychainResponse } from '@/types/openKeychain';
import { MemoryFileStore } from '@dev/fakes/MemoryFileStore';
import { FakeOpenKeychain } from '@dev/fakes/openKeychain/FakeOpenKeychain';
import { getTestKeys } from '@test/support/testKeys';

const OUTPUT_DIRECTORY = '/data';
const OUTPUT_PATH = `${OUTPUT_DIRECTORY}/output`;

export const CONTENT = Uint8Array.from({ length: 2000 }, (_, index) => index % 251);

type RequestFields = Omit<OpenKeychainRequest, 'timeoutMs'>;

export function getPromptId(response: OpenKeychainResponse): number {
  if (response.status !== 'interactionRequired') {
    throw new Error(`Expected a prompt, got status=${response.status}`);
  }
  return response.promptId;
}

/** A registered app with the owner's secret key and the public keys of accountant and clinic. */
export async function createFixture() {
  const keys = await getTestKeys();
  const fileStore = new MemoryFileStore();
  await fileStore.createDirectory(OUTPUT_DIRECTORY);
  const openKeychain = new FakeOpenKeychain(fileStore);
  openKeychain.addSecretKey(keys.owner);
  openKeychain.addPublicKey(keys.accountant);
  openKeychain.addPublicKey(keys.clinic);
  openKeychain.grantAccess(keys.owner.keyId);

  const sendRequest = (fields: RequestFields) =>
    openKeychain.executeRequest({
      timeoutMs: 1000,
      inputBytes: CONTENT,
      outputPath: OUTPUT_PATH,
      ...fields,
    });
  const decryptInput = (inputBytes: Uint8Array) =>
    sendRequest({ action: 'DECRYPT_VERIFY', inputBytes });
  const readOutput = () => fileStore.readBytes(OUTPUT_PATH);
  return { ...keys, keys, openKeychain, sendRequest, decryptInput, readOutput };
}
