import { Buffer } from 'node:buffer';

import * as openpgp from 'openpgp';

import { KIB, MAX_HEADER_BYTES, MIB } from '@/constants/limits';
import { parseMessageHeader, readMessageHeader } from '@/security/packets/messageHeader';
import { MemoryFileStore } from '@dev/fakes/MemoryFileStore';
import { toBytes } from '@dev/fakes/openKeychain/openPgpData';
import { createTestImage } from '@test/support/testImages';
import { encryptBytes, getTestKeys, signBytes, type TestKeys } from '@test/support/testKeys';
import {
  concatBytes,
  createPacket,
  createSessionKeyPacket,
  createSyntheticMessage,
  encryptWithPassphrase,
} from '@test/support/testPackets';

const KEY_ID = 'F123456789ABCDEF';
const SESSION_KEY_PACKET = createSessionKeyPacket(KEY_ID);
const LITERAL_PACKET = createPacket(11, 'b', [0, 0, 0, 0, 0], 'Policy #A12, in plain text');
const MESSAGE = createSyntheticMessage([KEY_ID]);
const ARMORED_MESSAGE = openpgp.armor(openpgp.enums.armor.message, MESSAGE);

function createKeyIds(keyCount: number): string[] {
  return Array.from({ length: keyCount }, (_, index) => String(index + 1).padStart(16, '0'));
}

describe('parseMessageHeader', () => {
  test.each([
    ['a JPEG', createTestImage()],
    ['a PNG', createTestImage({ format: 'png' })],
    ['a PDF', '%PDF-1.7\n'],
    ['a ZIP of a message', concatBytes('PK\x03\x04', MESSAGE)],
    ['an HTML page', '<!doctype html><title>Sign in</title>'],
    ['text that starts with the tag of a session key', 'État civil '.repeat(40)],
    ['text that starts with the tag of a signature', '© 2027'],
    ['text that starts with the tag of encrypted data', 'Қазақстан '.repeat(40)],
    ['text with a byte order mark', '\ufeffPolicy #A12'],
    ['a letter that ends with an armored block', `Dear accountant,\n\n${ARMORED_MESSAGE}`],
    ['a letter that starts with an armored block', `${ARMORED_MESSAGE}\nThe PIN is 1234.`],
    ['a quoted armored block', ARMORED_MESSAGE.replace(/^/gm, '> ')],
    ['encrypted data without a session key', createSyntheticMessage([])],
  ])('reports %s as not OpenPGP', (_, content) => {
    expect(parseMessageHeader(toBytes(content))).toMatchObject({
      type: 'notOpenPgp',
      armor: false,
    });
  });

  test('reports an empty input as empty', () => {
    expect(parseMessageHeader(new Uint8Array()).type).toBe('empty');
  });

  test.each([
    ['a byte order mark', `\ufeff${ARMORED_MESSAGE}`],
    ['CRLF line ends', ARMORED_MESSAGE.replaceAll('\n', '\r\n')],
    ['blank lines around it', `\r\n \n${ARMORED_MESSAGE}\n\n`],
    ['trailing spaces', ARMORED_MESSAGE.replaceAll('\n', ' \t\n')],
    ['armor headers', ARMORED_MESSAGE.replace('\n', '\nVersion: 2\nComment: Reçu 税\n')],
    ['no blank line before the data', ARMORED_MESSAGE.replace('\n\n', '\n')],
  ])('reads armor with %s', (_, text) => {
    expect(parseMessageHeader(toBytes(text))).toMatchObject({
      type: 'encrypted',
      armor: true,
      recipientKeyIds: [KEY_ID],
    });
  });

  test.each([
    ['a marker packet', concatBytes([0xa8, 3], 'PGP', MESSAGE)],
    ['a partial length', concatBytes(SESSION_KEY_PACKET, [0xd2, 0xe9, 1], Buffer.alloc(600))],
    ['an indeterminate length', concatBytes(SESSION_KEY_PACKET, [0xa7], Buffer.alloc(600))],
    ['a legacy-format length', concatBytes([0x85], MESSAGE.subarray(4))],
  ])('reads a message with %s', (_, bytes) => {
    expect(parseMessageHeader(bytes)).toMatchObject({
      type: 'encrypted',
      recipientKeyIds: [KEY_ID],
    });
  });

  test.each(['seipdV1', 'seipdV2', 'ocb', 'legacy'] as const)(
    'names the data format %s',
    (format) => {
      expect(parseMessageHeader(createSyntheticMessage([KEY_ID], format)).dataFormat).toBe(format);
    },
  );

  test.each([
    ['a truncated session key', MESSAGE.subarray(0, 60)],
    ['no data packet', SESSION_KEY_PACKET],
    ['plaintext after the session key', concatBytes(SESSION_KEY_PACKET, LITERAL_PACKET)],
    ['a photo after the session key', concatBytes(SESSION_KEY_PACKET, createTestImage())],
    ['a 4 GiB session key', concatBytes([0xc1, 255, 255, 255, 255, 255], MESSAGE.subarray(6))],
    ['text inside its armor', '-----BEGIN PGP MESSAGE-----\n\nThe PIN is 1234.\n'],
  ])('reports a message with %s as damaged', (_, content) => {
    expect(parseMessageHeader(toBytes(content))).toMatchObject({
      type: 'damaged',
      recipientKeyIds: [],
    });
  });

  test('does not list a hidden recipient as a key ID', async () => {
    const { owner } = await getTestKeys();
    const bytes = await encryptBytes('content', { recipients: [owner], hideRecipients: true });

    expect(parseMessageHeader(bytes)).toMatchObject({
      hasHiddenRecipient: true,
      recipientKeyIds: [],
    });
  });

  test.each([false, true])('detects a passphrase (aeadProtect=%s)', async (aeadProtect) => {
    const bytes = await encryptWithPassphrase({ aeadProtect });

    expect(parseMessageHeader(bytes)).toMatchObject({ type: 'encrypted', hasPassphrase: true });
  });

  test.each<[string, string, (keys: TestKeys) => Promise<Uint8Array> | Uint8Array | string]>([
    ['literal data', 'unencrypted', () => LITERAL_PACKET],
    ['compressed data', 'unencrypted', () => concatBytes([0xa3, 0], LITERAL_PACKET)],
    ['a cleartext signature', 'unencrypted', () => '-----BEGIN PGP SIGNED MESSAGE-----\n'],
    [
      'a signed message',
      'unencrypted',
      ({ owner }) => signBytes('a', { signer: owner, armor: true }),
    ],
    [
      'a signature in front of its content',
      'unencrypted',
      async ({ owner }) =>
        concatBytes(await signBytes('a', { signer: owner, detached: true }), LITERAL_PACKET),
    ],
    [
      'a signature',
      'detachedSignature',
      ({ owner }) => signBytes('a', { signer: owner, detached: true }),
    ],
    ['a binary public key', 'publicKey', ({ owner }) => owner.publicKey.write()],
    ['an armored public key', 'publicKey', ({ owner }) => owner.publicKey.armor()],
    ['an armored secret key', 'secretKey', ({ owner }) => owner.privateKey.armor()],
  ])('reports %s as %s', async (_, expectedType, createContent) => {
    const content = await createContent(await getTestKeys());

    expect(parseMessageHeader(toBytes(content)).type).toBe(expectedType);
  });
});

describe('readMessageHeader', () => {
  async function measureRead(bytes: Uint8Array) {
    const fileStore = new MemoryFileStore();
    await fileStore.writeBytes('/message', bytes);
    const readBytes = jest.spyOn(fileStore, 'readBytes');
    const header = await readMessageHeader(fileStore, '/message');
    const lengths = readBytes.mock.calls.map(([, range]) => range?.length ?? bytes.length);
    return { ...header, byteCount: lengths.reduce((sum, length) => sum + length) };
  }

  test('reads 4 KiB of a large message', async () => {
    const { owner } = await getTestKeys();
    const bytes = await encryptBytes(new Uint8Array(MIB), { recipients: [owner], armor: true });

    expect(await measureRead(bytes)).toMatchObject({ type: 'encrypted', byteCount: 4 * KIB });
  });

  test('reads on when the recipients exceed 4 KiB', async () => {
    const recipientKeyIds = createKeyIds(100);
    const text = openpgp.armor(
      openpgp.enums.armor.message,
      createSyntheticMessage(recipientKeyIds),
    );

    expect(await measureRead(toBytes(text))).toMatchObject({ type: 'encrypted', recipientKeyIds });
  });

  test('stops at MAX_HEADER_BYTES', async () => {
    const bytes = createSyntheticMessage(createKeyIds(1000));

    expect(await measureRead(bytes)).toMatchObject({
      type: 'damaged',
      byteCount: MAX_HEADER_BYTES,
    });
  });
});
