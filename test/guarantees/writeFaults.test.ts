import { ArchiveExtraction } from '@/services/archive/ArchiveExtraction';
import { createArchive } from '@/services/archive/createArchive';
import { saveEditedCopy } from '@/services/editing/saveEditedCopy';
import { deleteOriginal } from '@/services/fileCryptography/deleteOriginal';
import { encryptFile } from '@/services/fileCryptography/encryptFile';
import { reencryptFile } from '@/services/fileCryptography/reencryptFile';
import { signFile } from '@/services/fileCryptography/signFile';
import { duplicateFile } from '@/services/files/duplicateFile';
import { loadNote } from '@/services/notes/loadNote';
import { importFile } from '@/services/transfer/importFile';
import { selectFile } from '@/utils/selection';
import type { TestContext } from '@test/support/createTestServices';
import { FAULT_TYPES, type FaultType } from '@test/support/faultInjection';
import { PHOTO_BYTES } from '@test/support/fileCryptography';
import { injectStorageFaults, type StorageScenario } from '@test/support/storageFaults';
import { computeDigest, SIGNATURE } from '@test/support/storedContents';
import {
  addStoredBytes,
  addStoredGroup,
  getGroupBytes,
  getGroupContents,
  NOTE,
  PHOTO,
} from '@test/support/storedGroup';
import { buildZip } from '@test/support/testArchives';
import { runTestBurst } from '@test/support/testCapture';
import { PLAINTEXT_MARKER } from '@test/support/testImages';
import { encryptBytes, signBytes } from '@test/support/testKeys';
import { loadNoteFile, saveNoteChanges } from '@test/support/testNotes';
import { sendTestFiles } from '@test/support/testSend';

const GROUP = getGroupContents('appPublic/Tax/a');
const GROUP_WITHOUT_SIGNATURE = getGroupContents('appPublic/Tax/a', { hasSignature: false });
const CAPTURED_PHOTO = { 'appPublic/2027-01-09 14-32-05.jpg.gpg': PHOTO };
const NEW_NOTE_TEXT = `${PLAINTEXT_MARKER} Renewed`;
const NEW_NOTE = computeDigest(NEW_NOTE_TEXT);
const ZIP_BYTES = buildZip({ name: 'Tax/a.jpg', content: PHOTO_BYTES });

const confirmLosses = async () => true;

function defineScenario<State>(name: string, scenario: StorageScenario<State>) {
  return [name, (faultType: FaultType) => injectStorageFaults(faultType, scenario)] as const;
}

async function prepareCamera({ camera, clock }: TestContext): Promise<void> {
  clock.setTimeMs(new Date(2027, 0, 9, 14, 32, 5).getTime());
  camera.queueFrames(PHOTO_BYTES);
}

async function capturePhoto(context: TestContext): Promise<void> {
  const files = await runTestBurst(context);
  if (files.length === 0) throw new Error('captureBurst committed no file');
}

async function addPhoto({ services }: TestContext) {
  return addStoredBytes(services, 'appPublic', 'a.jpg.gpg', (await getGroupBytes()).photo);
}

function addPlaintextPhoto({ services }: TestContext) {
  return addStoredBytes(services, 'private', 'a.jpg', PHOTO_BYTES);
}

const SCENARIOS = [
  defineScenario('capture', {
    prepareState: prepareCamera,
    runOperation: capturePhoto,
    finalContents: CAPTURED_PHOTO,
    thumbCache: true,
  }),
  defineScenario('capture with a passphrase', {
    async prepareState(context) {
      await prepareCamera(context);
      context.openKeychain.requirePassphrase();
    },
    runOperation: capturePhoto,
    finalContents: CAPTURED_PHOTO,
  }),
  defineScenario('retrying a failed capture', {
    async prepareState(context) {
      await prepareCamera(context);
      context.openKeychain.failNextRequest('SIGN_AND_ENCRYPT', new Error('Injected failure'));
      await runTestBurst(context);
    },
    runOperation: ({ services }) =>
      services.captureQueue.resumeJobs(services.captureJobStore.getJobs(), 1),
    finalContents: CAPTURED_PHOTO,
    isCompletedAtStartup: true,
  }),
  defineScenario('saving a new note', {
    prepareState: async (context) =>
      loadNote(context.services, { type: 'file', id: (await addPhoto(context)).id }),
    runOperation: ({ services }, note) => saveNoteChanges(services, note, { body: NEW_NOTE_TEXT }),
    finalContents: { 'appPublic/a.jpg.gpg': PHOTO, 'appPublic/a.jpg.gpg.note.txt.gpg': NEW_NOTE },
  }),
  defineScenario('editing the title and body of a note that has a signature', {
    async prepareState({ services, keys }) {
      const { note: bytes } = await getGroupBytes();
      const file = await addStoredBytes(services, 'appPublic', 'a.txt.gpg', bytes);
      const signature = await signBytes(bytes, { signer: keys.owner, detached: true });
      await addStoredBytes(services, 'appPublic', 'a.txt.gpg.sig', signature);
      return loadNoteFile(services, file);
    },
    runOperation: ({ services }, note) =>
      saveNoteChanges(services, note, { title: 'b', body: NEW_NOTE_TEXT }, confirmLosses),
    partialContents: [{ 'appPublic/b.txt.gpg': NOTE, 'appPublic/b.txt.gpg.sig': SIGNATURE }],
    finalContents: { 'appPublic/b.txt.gpg': NEW_NOTE },
  }),
  defineScenario('copy in', {
    prepareState: ({ adapters }) => adapters.documentStore.addFile('a.jpg', PHOTO_BYTES),
    runOperation: ({ services }, externalFile) => importFile(services, externalFile, 'appPublic'),
    finalContents: { 'appPublic/a.jpg.gpg': PHOTO },
  }),
  defineScenario('duplicating a file', {
    prepareState: addPhoto,
    runOperation: ({ services }, { id }) => duplicateFile(services, id, 'private'),
    finalContents: { 'appPublic/a.jpg.gpg': PHOTO, 'private/a.jpg.gpg': PHOTO },
  }),
  defineScenario('zip', {
    prepareState: addPhoto,
    async runOperation({ services }, file) {
      const [failure] = (await createArchive(services, selectFile(file))).failures;
      if (failure) throw failure.error;
    },
    finalContents: { 'appPublic/a.jpg.gpg': PHOTO, 'appPublic/a.zip': expect.any(String) },
  }),
  defineScenario('unzip', {
    async prepareState({ services, keys }) {
      const ciphertext = await encryptBytes(ZIP_BYTES, { recipients: [keys.owner] });
      return addStoredBytes(services, 'appPublic', 'Tax.zip.gpg', ciphertext);
    },
    async runOperation({ services }, { id: fileId, directoryId }) {
      const extraction = new ArchiveExtraction(services, { fileId, directoryId });
      const [failure] = (await extraction.extractEntries()).failures;
      if (failure) throw failure.error;
    },
    finalContents: {
      'appPublic/Tax.zip.gpg': computeDigest(ZIP_BYTES),
      'appPublic/Tax/a.jpg.gpg': PHOTO,
    },
  }),
  defineScenario('encrypting a file and deleting the original', {
    async prepareState(context) {
      const file = await addPlaintextPhoto(context);
      const { note } = await getGroupBytes();
      await addStoredBytes(context.services, 'private', 'a.jpg.note.txt.gpg', note);
      return file;
    },
    runOperation: async ({ services }, { id }) =>
      deleteOriginal(services, await encryptFile(services, id, []), confirmLosses),
    partialContents: ['a.jpg', 'a.jpg.gpg'].map((noteTargetName) => ({
      'private/a.jpg': PHOTO,
      'private/a.jpg.gpg': PHOTO,
      [`private/${noteTargetName}.note.txt.gpg`]: NOTE,
    })),
    finalContents: getGroupContents('private/a', { hasSignature: false }),
    isPermanentDeletion: true,
  }),
  defineScenario('signing a plaintext file', {
    prepareState: addPlaintextPhoto,
    runOperation: ({ services }, { id }) => signFile(services, id, confirmLosses),
    finalContents: { 'private/a.jpg': PHOTO, 'private/a.jpg.sig': SIGNATURE },
  }),
  defineScenario('signing an encrypted file', {
    prepareState: addPhoto,
    runOperation: ({ services }, { id }) => signFile(services, id, confirmLosses),
    finalContents: { 'appPublic/a.jpg.gpg': PHOTO },
  }),
  defineScenario('re-encrypting a file that has a signature', {
    prepareState: ({ services }) => addStoredGroup(services),
    runOperation: ({ services, keys }, { photo }) =>
      reencryptFile(services, photo.id, {
        recipientKeyIds: [keys.accountant.keyId],
        confirmLosses,
      }),
    finalContents: GROUP_WITHOUT_SIGNATURE,
  }),
  defineScenario('rotate and crop', {
    prepareState: addPhoto,
    runOperation: ({ services }, { id }) =>
      saveEditedCopy(services, id, {
        edit: { rotationDegrees: 90, crop: { left: 0, top: 0, right: 0.5, bottom: 1 } },
        confirmLosses,
      }),
    finalContents: {
      'appPublic/a.jpg.gpg': PHOTO,
      'appPublic/a edited.jpg.gpg': expect.any(String),
    },
  }),
  defineScenario('send', {
    prepareState: ({ services }) => addStoredGroup(services),
    runOperation: (context, { photo }) => sendTestFiles(context, [photo]),
    finalContents: GROUP,
  }),
];

describe.each(FAULT_TYPES)('a %s at any write', (faultType) => {
  test.each(SCENARIOS)('of %s loses nothing', async (_, runScenario) => {
    expect(await runScenario(faultType)).toBeGreaterThan(0);
  });
});
