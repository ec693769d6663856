import type { FileEntry } from '@/types/files';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { addExternalFile } from '@test/support/testFiles';
import { encryptBytes } from '@test/support/testKeys';
import { loadNoteFile, saveNoteChanges } from '@test/support/testNotes';
import { concatBytes } from '@test/support/testPackets';

import { reencryptFile } from '../reencryptFile';
import { signFile } from '../signFile';

const confirmLosses = async () => true;

describe.each<[string, (context: TestContext, file: FileEntry) => Promise<unknown>]>([
  ['Sign', ({ services }, { id }) => signFile(services, id, confirmLosses)],
  [
    'Re-encrypt',
    ({ services, keys }, { id }) =>
      reencryptFile(services, id, { recipientKeyIds: [keys.accountant.keyId], confirmLosses }),
  ],
  [
    'an edit',
    async ({ services }, file) =>
      saveNoteChanges(services, await loadNoteFile(services, file), { body: 'New' }),
  ],
])('%s', (_name, replaceContent) => {
  test.each([
    ['a second message', 'fileHasSeveralBlocks', undefined],
    ['a footer', 'fileHasOtherContent', 'Sent from my phone'],
  ])('does not drop %s', async (_content, code, footer) => {
    const context = await createTestServices();
    const options = { recipients: [context.keys.owner], armor: true };
    const message = await encryptBytes('Policy #A12\n'.repeat(500), options);
    const content = concatBytes(message, footer ?? message);
    const file = await addExternalFile(context.services, 'a.txt.asc', content);

    await expect(replaceContent(context, file)).rejects.toMatchObject({ code });

    expect(await context.fileStore.getFileStat(file.path)).toMatchObject({
      sizeBytes: content.length,
    });
  });
});
