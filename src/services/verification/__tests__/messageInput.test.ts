import { getFile } from '@/database/files/fileLookups';
import { buildFileUpdate } from '@/database/files/fileWrites';
import { readNote } from '@/services/notes/readNote';
import type { FileEntry } from '@/types/files';
import {
  createTestServices,
  startTestServices,
  type TestContext,
} from '@test/support/createTestServices';
import { addExternalFile, addTestFile } from '@test/support/testFiles';
import { encryptBytes } from '@test/support/testKeys';
import { concatBytes } from '@test/support/testPackets';
import { sendTestFiles } from '@test/support/testSend';
import { viewFile } from '@test/support/viewFile';

import { verifyFile } from '../verifyFile';

let context: TestContext;

beforeEach(async () => {
  context = await createTestServices({ settings: { noteCache: true } });
});

async function restartFromVersion5(): Promise<void> {
  await context.services.database.runScript(
    'ALTER TABLE files DROP COLUMN is_single_message; PRAGMA user_version = 5;',
  );
  context = await startTestServices(context.adapters);
}

describe.each([true, false])('two messages (armor %s) that version 5 lists as opened', (armor) => {
  let file: FileEntry;

  beforeEach(async () => {
    const { services, fileStore, keys } = context;
    const message = await encryptBytes('Policy #A12\n'.repeat(500), {
      recipients: [keys.owner],
      armor,
    });
    file = await addExternalFile(services, 'a.txt.gpg', concatBytes(message, message));
    const sha256 = await fileStore.computeSha256(file.path);
    // With this row the note opens without a search and is cached, as in 0.1.0.
    await services.database.runStatements(
      buildFileUpdate(file.id, { sha256, sigStatus: 'none', isSingleMessage: true }),
    );
    await readNote(services, file.id);
    await restartFromVersion5();
    file = await getFile(context.services.database, file.id);
  });

  test.each<[string, () => Promise<unknown>]>([
    ['Viewer', () => viewFile({ file, services: context.services })],
    ['the note editor', () => readNote(context.services, file.id)],
    ['Send', () => sendTestFiles(context, [file])],
  ])('are refused by %s', async (_name, openFile) => {
    await expect(openFile()).rejects.toMatchObject({ code: 'fileHasSeveralBlocks' });
  });

  test('lose the signature status of the first', async () => {
    await expect(verifyFile(context.services, file.id)).rejects.toThrow('several messages');

    expect((await getFile(context.services.database, file.id)).sigStatus).toBe('unchecked');
  });
});

describe('the search for a second message', () => {
  test('skips a photo that the app wrote', async () => {
    const { id } = await addTestFile(context.services, 'a.jpg');
    const findText = jest.spyOn(context.fileStore, 'findText');

    await verifyFile(context.services, id);

    expect(findText).not.toHaveBeenCalled();
  });

  test('reads a version 5 photo only when it is first opened', async () => {
    const { id } = await addTestFile(context.services, 'a.jpg');
    const findText = jest.spyOn(context.fileStore, 'findText');

    await restartFromVersion5();
    expect(findText).not.toHaveBeenCalled();

    await verifyFile(context.services, id);
    expect(findText).toHaveBeenCalled();

    findText.mockClear();
    await verifyFile(context.services, id);
    expect(findText).not.toHaveBeenCalled();
  });
});
