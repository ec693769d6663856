import { reencryptFile } from '@/services/fileCryptography/reencryptFile';
import { signFile } from '@/services/fileCryptography/signFile';
import { moveFile, renameFile } from '@/services/files/moveFile';
import { loadNote } from '@/services/notes/loadNote';
import { scanDirectory } from '@/services/scan/scanDirectory';
import { assertNotInvalid, withFileContent } from '@/services/verification/fileContent';
import { verifyFile } from '@/services/verification/verifyFile';
import { getErrorCode } from '@/utils/errors';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { PHOTO_BYTES } from '@test/support/fileCryptography';
import {
  computeDigest,
  expectIndexToMatchDisk,
  expectNoInvalidFile,
  readStoredContents,
  SIGNATURE,
} from '@test/support/storedContents';
import {
  addStoredBytes,
  addStoredGroup,
  NOTE,
  PHOTO,
  type StoredGroup,
} from '@test/support/storedGroup';
import { findPlaintextPaths, listFileNames } from '@test/support/testFiles';
import { loadNoteFile, saveNoteChanges } from '@test/support/testNotes';
import { trashFile } from '@/services/trash/moveToTrash';

const NEW_NOTE_TEXT = 'Renewed';
const confirmLosses = async () => true;

let context: TestContext;
let group: StoredGroup;
beforeEach(async () => {
  context = await createTestServices({ settings: { armor: false } });
  group = await addStoredGroup(context.services);
});

const OPERATIONS = {
  rename: () => renameFile(context.services, group.photo.id, 'b'),
  move: () => moveFile(context.services, group.photo.id, 'private'),
  delete: () =>
    trashFile(context.services, group.photo.id, {
      noteIds: new Set([group.note.id]),
      plaintextPaths: new Set(),
    }),
  scan: () => scanDirectory(context.services, group.directory.id),
  reencrypt: () =>
    reencryptFile(context.services, group.photo.id, {
      recipientKeyIds: [context.keys.accountant.keyId],
      confirmLosses,
    }),
  verify: async () => assertNotInvalid(await verifyFile(context.services, group.photo.id)),
  view: () =>
    withFileContent(context.services, group.photo.id, async (content) => {
      assertNotInvalid(content);
      expect(await context.fileStore.computeSha256(content.contentPath)).toBe(PHOTO);
    }),
  async saveNote() {
    const note = await loadNoteFile(context.services, group.note);
    return saveNoteChanges(context.services, note, { body: NEW_NOTE_TEXT });
  },
};
type OperationName = keyof typeof OPERATIONS;

const STORAGE_OPERATIONS = ['rename', 'move', 'delete', 'scan'] as const;
const KEY_OPERATIONS = ['reencrypt', 'verify', 'view', 'saveNote'] as const;
const ALL_OPERATIONS = [...STORAGE_OPERATIONS, ...KEY_OPERATIONS];

/** No scan precedes this, so the operations themselves must have kept the index right. */
async function expectEffectsOf(...names: OperationName[]): Promise<void> {
  const { services } = context;
  const [location, parentPath] = names.includes('move') ? ['private', ''] : ['appPublic', '/Tax'];
  const rootPath = names.includes('delete') ? `${location}/trash` : location;
  const path = `${rootPath}${parentPath}/${names.includes('rename') ? 'b' : 'a'}.jpg.gpg`;

  expect(await readStoredContents(services)).toEqual({
    [path]: PHOTO,
    [`${path}.note.txt.gpg`]: names.includes('saveNote') ? computeDigest(NEW_NOTE_TEXT) : NOTE,
    [`${path}.sig`]: names.includes('reencrypt') ? undefined : SIGNATURE,
  });
  await expectIndexToMatchDisk(services);
  await expectNoInvalidFile(services);
  expect(await findPlaintextPaths(services)).toEqual([]);
}

/** Returns no name if the other operation moved the file between two steps of this one. */
async function runUnlessMoved(name: OperationName): Promise<OperationName[]> {
  try {
    await OPERATIONS[name]();
    return [name];
  } catch (error) {
    if (getErrorCode(error) !== 'fileNotFound') throw error;
    return [];
  }
}

test.each(
  ALL_OPERATIONS.flatMap((first, index) =>
    ALL_OPERATIONS.slice(index + 1).map((second) => [first, second] as const),
  ),
)('%s and %s each take effect or are refused when they start together', async (first, second) => {
  const completedNames = await Promise.all([first, second].map(runUnlessMoved));

  await expectEffectsOf(...completedNames.flat());
});

describe.each([
  ['reencrypt', 'DECRYPT_VERIFY'],
  ['reencrypt', 'SIGN_AND_ENCRYPT'],
  ['verify', 'DECRYPT_VERIFY'],
  ['view', 'DECRYPT_VERIFY'],
  ['saveNote', 'ENCRYPT'],
] as const)('while %s waits for %s', (first, action) => {
  test.each(STORAGE_OPERATIONS)('a whole %s takes effect too', async (second) => {
    const hold = context.openKeychain.holdNextRequest(action);
    const firstResult = OPERATIONS[first]();
    await hold.started;

    await OPERATIONS[second]();
    hold.release();
    await firstResult;

    await expectEffectsOf(first, second);
  });
});

test('the second of two edits of one note is refused', async () => {
  const note = await loadNoteFile(context.services, group.note);
  const saveBody = (body: string) =>
    saveNoteChanges(context.services, note, { body }).then(() => 'saved', getErrorCode);

  expect(await Promise.all([saveBody(NEW_NOTE_TEXT), saveBody('Other')])).toEqual([
    'saved',
    'fileChanged',
  ]);

  await expectEffectsOf('saveNote');
});

test.each([
  {
    type: 'note',
    action: 'SIGN_AND_ENCRYPT',
    async addAttachment(id: string) {
      const note = await loadNote(context.services, { type: 'file', id });
      return saveNoteChanges(context.services, note, { body: NEW_NOTE_TEXT });
    },
  },
  {
    type: 'signature',
    action: 'DETACHED_SIGN',
    addAttachment: (id: string) => signFile(context.services, id, confirmLosses),
  },
] as const)(
  'a new $type is refused when another file has taken the name of its target',
  async ({ action, addAttachment }) => {
    const { openKeychain, services } = context;
    const { id } = await addStoredBytes(services, 'private', 'a.jpg', PHOTO_BYTES);
    const hold = openKeychain.holdNextRequest(action);
    const adding = addAttachment(id);
    await hold.started;

    await renameFile(services, id, 'b');
    await addStoredBytes(services, 'private', 'a.jpg', PHOTO_BYTES);
    hold.release();

    await expect(adding).rejects.toMatchObject({ code: 'fileChanged' });
    expect(await listFileNames(services, 'private')).toEqual(['a.jpg', 'b.jpg']);
  },
);
