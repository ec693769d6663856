import fc from 'fast-check';
import * as openpgp from 'openpgp';

import { parseMessageHeader } from '@/security/packets/messageHeader';
import { parsePublicKey } from '@/security/packets/publicKey';
import { getErrorCode } from '@/utils/errors';
import { toBytes } from '@dev/fakes/openKeychain/openPgpData';
import { WebCryptoProvider } from '@dev/fakes/WebCryptoProvider';
import { getTestKeys } from '@test/support/testKeys';
import { concatBytes, createSyntheticMessage } from '@test/support/testPackets';

fc.configureGlobal({ seed: 9580, numRuns: 300 });

const FILE_SIGNATURES = [[0xff, 0xd8, 0xff], [0x89, 0x50, 0x4e, 0x47], '%PDF-', 'PK\x03\x04'];

const arbitraryBytes = fc.uint8Array({ maxLength: 600, size: 'max' });
const arbitraryKeyId = fc
  .bigInt(1n, 2n ** 64n - 1n)
  .map((value) => value.toString(16).toUpperCase().padStart(16, '0'));
const arbitraryMessage = fc
  .record({ keyIds: fc.uniqueArray(arbitraryKeyId, { minLength: 1 }), armor: fc.boolean() })
  .map(({ keyIds, armor }) => {
    const packets = createSyntheticMessage(keyIds);
    const bytes = toBytes(armor ? openpgp.armor(openpgp.enums.armor.message, packets) : packets);
    return { keyIds, armor, bytes };
  });
const arbitraryEdits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1 });

function applyEdits(bytes: Uint8Array, edits: [index: number, value: number][]): Uint8Array {
  const editedBytes = toBytes(bytes);
  for (const [index, value] of edits) editedBytes[index % bytes.length] = value;
  return editedBytes;
}

test('every recipient of a message is read, in order', () => {
  fc.assert(
    fc.property(arbitraryMessage, ({ keyIds, armor, bytes }) => {
      expect(parseMessageHeader(bytes)).toMatchObject({ recipientKeyIds: keyIds, armor });
    }),
  );
});

test('a truncated message gives all of its recipients or none', () => {
  fc.assert(
    fc.property(arbitraryMessage, fc.nat(), ({ keyIds, bytes }, length) => {
      const { type, recipientKeyIds } = parseMessageHeader(
        bytes.subarray(0, length % bytes.length),
      );

      expect(recipientKeyIds).toEqual(type === 'encrypted' ? keyIds : []);
    }),
  );
});

test('a modified message never makes the reader throw', () => {
  fc.assert(
    fc.property(arbitraryMessage, arbitraryEdits, ({ bytes }, edits) => {
      expect(() => parseMessageHeader(applyEdits(bytes, edits))).not.toThrow();
    }),
  );
});

test('random bytes are not encrypted', () => {
  fc.assert(
    fc.property(arbitraryBytes, (bytes) => {
      expect(parseMessageHeader(bytes).type).not.toBe('encrypted');
    }),
  );
});

test('a JPEG, PNG, PDF or ZIP is not OpenPGP, whatever follows its signature', () => {
  fc.assert(
    fc.property(fc.constantFrom(...FILE_SIGNATURES), arbitraryBytes, (signature, bytes) => {
      expect(parseMessageHeader(concatBytes(signature, bytes)).type).toBe('notOpenPgp');
    }),
  );
});

test('UTF-8 text that starts with a packet tag byte is not encrypted', () => {
  const arbitraryTwoByteCodePoint = fc.integer({ min: 0x80, max: 0x7ff });
  const arbitraryText = fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(arbitraryTwoByteCodePoint, arbitraryText, (codePoint, text) => {
      const bytes = toBytes(String.fromCodePoint(codePoint) + text);

      expect(parseMessageHeader(bytes).type).not.toBe('encrypted');
    }),
  );
});

test('a modified public key is parsed or rejected as unreadable', async () => {
  const keyBytes = (await getTestKeys()).owner.publicKey.write();
  await fc.assert(
    fc.asyncProperty(arbitraryEdits, async (edits) => {
      const parsing = parsePublicKey(applyEdits(keyBytes, edits), new WebCryptoProvider());

      expect(['parsed', 'keyUnreadable']).toContain(
        await parsing.then(() => 'parsed', getErrorCode),
      );
    }),
  );
});
