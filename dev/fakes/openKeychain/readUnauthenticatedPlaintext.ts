import { Buffer } from 'buffer';
import * as openpgp from 'openpgp';

import { parseMessageAsStream, toBytes } from './openPgpData';

// In streaming mode, openpgp.js never settles for some modified inner packet headers.
const STREAM_TIMEOUT_MS = 2000;

/** Returns the plaintext that a streaming reader emits before it fails on `ciphertext`. */
export async function readUnauthenticatedPlaintext(
  ciphertext: Uint8Array,
  sessionKey: openpgp.SessionKey,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];

  async function collectChunks(): Promise<void> {
    const { data } = await openpgp.decrypt({
      message: await parseMessageAsStream(ciphertext),
      sessionKeys: sessionKey,
      format: 'binary',
      config: { allowUnauthenticatedStream: true },
    });
    const reader = data.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      chunks.push(chunk.value);
    }
  }

  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<void>((resolve) => {
    timeoutId = setTimeout(resolve, STREAM_TIMEOUT_MS);
  });
  await Promise.race([Promise.allSettled([collectChunks()]), timeout]);
  clearTimeout(timeoutId);
  return toBytes(Buffer.concat(chunks));
}
