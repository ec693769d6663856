import { getFileAccessibleName } from '@/components/files/fileBadges';
import type { FileEntry } from '@/types/files';
import { buildFileEntry } from '@test/support/fileEntries';

test.each<[string, Partial<FileEntry>]>([
  ['Receipt, Encrypted', { sigStatus: 'none' }],
  ['Receipt, Encrypted', { signed: false, sigStatus: 'unchecked' }],
  ['Receipt, Encrypted, Signed', { signed: true, sigStatus: 'unchecked' }],
  ['Receipt, Encrypted, Verified', { signed: true, sigStatus: 'valid' }],
  ['Receipt, Encrypted, Invalid', { signed: false, sigStatus: 'invalid' }],
  ['Receipt, Encrypted, Unknown key', { signed: true, sigStatus: 'unknownKey' }],
  ['Receipt, Encrypted, Revoked key', { signed: true, sigStatus: 'revokedKey' }],
  ['Receipt, Encrypted, Note attached', { hasNote: true }],
  [
    'Receipt note, Encrypted, Note attached',
    { name: 'Receipt.jpg.asc.note.txt.asc', noteTargetId: 'target' },
  ],
  ['Receipt, Not encrypted', { encrypted: false, containsPlaintext: true }],
  ['Move, ZIP', { name: 'Move.zip', kind: 'zip', encrypted: false }],
])('announces "%s" for %j', (expectedName, properties) => {
  expect(getFileAccessibleName(buildFileEntry(properties))).toBe(expectedName);
});
