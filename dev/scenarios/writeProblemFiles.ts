import JSZip from 'jszip';
import * as openpgp from 'openpgp';

import { getParentPath, joinPath } from '@/utils/paths';
import type { BrowserAdapters } from '@dev/browser/createBrowserAdapters';
import { toKeyPair } from '@dev/fakes/openKeychain/generateKeys';
import { encryptMessage, parseSignature, toBytes } from '@dev/fakes/openKeychain/openPgpData';
import { fetchSampleBytes, SAMPLE_IMAGES } from '@dev/samples';
import { encryptBytes, getTestKeys, revokeKeyPair, signBytes } from '@test/support/testKeys';
import { createSyntheticMessage, encryptWithPassphrase } from '@test/support/testPackets';

import { LONG_NAME } from './sampleFiles';

const WEAK_KEY_CONFIG = { minRSABits: 1024 };

/** Writes one file for each signature status and for each reason why a file does not open. */
export async function writeProblemFiles(adapters: BrowserAdapters): Promise<void> {
  const { fileStore, openKeychain, storagePaths } = adapters;
  const { owner, accountant, lawOffice, clinic, unknown } = await getTestKeys();
  const { privateKey: weakKey } = await openpgp.generateKey({
    type: 'rsa',
    rsaBits: WEAK_KEY_CONFIG.minRSABits,
    userIDs: { name: 'Landlord' },
    format: 'object',
    config: WEAK_KEY_CONFIG,
  });
  openKeychain.addPublicKey(toKeyPair(weakKey));
  openKeychain.addPublicKey(await revokeKeyPair(lawOffice));
  await openKeychain.saveState();

  const image = await fetchSampleBytes(SAMPLE_IMAGES.lease);
  const recipients = [owner];
  const ciphertext = await encryptBytes(image, { recipients });
  const signature = await parseSignature(await signBytes('', { signer: owner, detached: true }));

  async function encryptWithOptions(
    content: Uint8Array | string,
    options: Partial<openpgp.EncryptOptions>,
  ): Promise<Uint8Array> {
    const message = await openpgp.createMessage({ binary: toBytes(content) });
    return encryptMessage({ message, encryptionKeys: owner.publicKey, ...options }, false);
  }

  const contentByPath = {
    [`${LONG_NAME}/${LONG_NAME}.jpg.gpg`]: encryptBytes(image, {
      recipients: [owner, accountant, lawOffice, unknown],
      signer: accountant,
    }),
    'Signatures/Unsigned.jpg.gpg': ciphertext,
    'Signatures/Unknown.jpg.gpg': encryptBytes(image, { recipients, signer: unknown }),
    'Signatures/Expired.jpg.gpg': encryptBytes(image, { recipients, signer: clinic }),
    'Signatures/Revoked.jpg.gpg': encryptBytes(image, { recipients, signer: lawOffice }),
    'Signatures/Weak.jpg.gpg': encryptWithOptions(image, {
      signingKeys: weakKey,
      config: WEAK_KEY_CONFIG,
    }),
    'Signatures/Invalid.jpg.gpg': encryptWithOptions(image, { signature }),
    'Signatures/Invalid note.txt.gpg': encryptWithOptions('Pay to our new account.', { signature }),
    'Unreadable/Damaged.jpg.gpg': ciphertext.slice().fill(0, -8),
    'Unreadable/Empty.jpg.gpg': '',
    'Unreadable/Web page.jpg.gpg': '<html>Sign in</html>',
    'Unreadable/Other key.jpg.gpg': encryptBytes(image, { recipients: [unknown] }),
    'Unreadable/Hidden key.jpg.gpg': encryptBytes(image, { recipients, hideRecipients: true }),
    'Unreadable/Password.jpg.gpg': encryptWithPassphrase(),
    'Unreadable/OCB.jpg.gpg': createSyntheticMessage(owner.subkeyIds, 'ocb'),
    'Unreadable/New format.jpg.gpg': createSyntheticMessage(owner.subkeyIds, 'seipdV2'),
    'Unreadable/Cut off.jpg.gpg': encryptBytes(image.subarray(0, 16), { recipients }),
    'Unusual/Empty.zip': new JSZip().generateAsync({ type: 'uint8array' }),
    'Unusual/Unsafe.zip': new JSZip()
      .file('Lease.jpg', image)
      .file('/Outside.txt', 'Outside')
      .generateAsync({ type: 'uint8array' }),
    'Unusual/Receipt.jpg.sig': signature.write(),
    'Unusual/Garbled note.txt.gpg': encryptBytes('Caf\ufffd on Monday', { recipients }),
    'Unusual/Foreign note.txt.gpg': encryptBytes('Paid', { recipients: [unknown] }),
    'Contract.pdf.gpg': encryptBytes('%PDF-1.7', { recipients, signer: accountant }),
    'Accountant key.asc': accountant.publicKey.armor(),
    'Incomplete.zip': 'PK\x03\x04',
    'Plain photo.jpg': image,
    'Plain note.txt': 'Call the landlord on Monday.',
  };
  for (const [relativePath, content] of Object.entries(contentByPath)) {
    const path = joinPath(storagePaths.appPublicDirectory, relativePath);
    await fileStore.createDirectory(getParentPath(path));
    await fileStore.writeBytes(path, toBytes(await content));
  }
}
