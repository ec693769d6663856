import type { RetainedArea } from '@/security/PlaintextStore';
import { createArchive } from '@/services/archive/createArchive';
import { runBatch } from '@/services/batch/runBatch';
import { saveEditedCopy } from '@/services/editing/saveEditedCopy';
import { decryptToPlainCopy } from '@/services/fileCryptography/decryptFile';
import { deleteOriginal } from '@/services/fileCryptography/deleteOriginal';
import { encryptFile } from '@/services/fileCryptography/encryptFile';
import { reencryptFile } from '@/services/fileCryptography/reencryptFile';
import { signFile } from '@/services/fileCryptography/signFile';
import { verifyTarget } from '@/services/fileCryptography/verificationResults';
import { addFile } from '@/services/files/addFile';
import { duplicateFile } from '@/services/files/duplicateFile';
import { moveFile, renameFile } from '@/services/files/moveFile';
import { repairGroup } from '@/services/health/repairGroup';
import { rotateOwnerKey } from '@/services/health/rotateOwnerKey';
import { runIntegrityCheck } from '@/services/health/runIntegrityCheck';
import { loadNote } from '@/services/notes/loadNote';
import type { SendDestination, SendFormat } from '@/services/send/SendRequest';
import { createImportBatch } from '@/services/transfer/createImportBatch';
import { exportToDirectory, exportToSaveTarget } from '@/services/transfer/exportFile';
import { importFile } from '@/services/transfer/importFile';
import { shareFile } from '@/services/transfer/shareFile';
import { openInOtherApp } from '@/services/viewer/openInOtherApp';
import { selectFile } from '@/utils/selection';

import type { TestContext } from './createTestServices';
import { createTestPdf } from './FakePdfRenderer';
import { addDetachedSignature, switchOwnerKey } from './fileCryptography';
import type { LeakScanner } from './LeakScanner';
import { buildZip, createTestExtraction } from './testArchives';
import { backUpToDrive, restoreFromDrive } from './testBackup';
import { runTestBurst } from './testCapture';
import { addTestFile, modifyByte } from './testFiles';
import { createTestImage, PLAINTEXT_MARKER } from './testImages';
import { encryptBytes, signBytes } from './testKeys';
import { addTestDraft, loadNoteFile, saveNoteChanges } from './testNotes';
import { concatBytes } from './testPackets';
import { sendTestFiles } from './testSend';
import { restoreAllEntries, trashEntry } from './testTrash';
import { viewFile } from './viewFile';

type FlowFixture = Awaited<ReturnType<typeof createFlowFixture>>;

export interface LeakFlow {
  name: string;
  /** Where a run that succeeds leaves the copy that the user asked for. */
  retainedArea?: RetainedArea;
  /** Runs without interruption. */
  prepareFlow?: (fixture: FlowFixture) => Promise<unknown>;
  runFlow: (fixture: FlowFixture, signal: AbortSignal) => Promise<unknown>;
}

const IMAGE = createTestImage({ width: 120, height: 160 });
// The marker is in the scan data too, because Send removes the metadata.
const PHOTO = concatBytes(IMAGE.subarray(0, -2), PLAINTEXT_MARKER, IMAGE.subarray(-2));
const SOURCE_PATH = 'Mail/Scan.jpg';
const NOTE_BODY = `Policy ${PLAINTEXT_MARKER}`;
const EDIT = { rotationDegrees: 90, crop: { left: 0.1, top: 0.1, right: 0.9, bottom: 0.9 } };

const confirmLosses = async () => true;
let ciphertext: Uint8Array | undefined;

async function addStoredFile(
  { documentStore, services }: TestContext,
  name: string,
  bytes: Uint8Array,
) {
  const sourcePath = documentStore.getPath((await documentStore.addFile(SOURCE_PATH, bytes)).uri);
  return addFile(services, {
    sourcePath,
    name,
    directoryId: 'appPublic',
    isPlaintextConfirmed: true,
  });
}

/** Adds an encrypted photo, a plain one beside it, and a plain one in another app. */
export async function createFlowFixture({ context, allowedPaths }: LeakScanner) {
  const { documentStore, keys } = context;
  ciphertext ??= await encryptBytes(PHOTO, { recipients: [keys.owner] });
  const file = await addStoredFile(context, 'Lease.jpg.gpg', ciphertext);
  const plainFile = await addStoredFile(context, 'Receipt.jpg', PHOTO);
  const externalFile = await documentStore.addFile(SOURCE_PATH, PHOTO);
  allowedPaths.push(plainFile.path, documentStore.getPath(externalFile.uri));
  return { ...context, file, plainFile, externalFile };
}

/** With an empty queue, the user dismisses the picker. */
function queueSaveTarget({ systemPicker }: TestContext, signal: AbortSignal): void {
  if (!signal.aborted) systemPicker.queueSaveTarget();
}

function createSendFlow(format: SendFormat, destination: SendDestination): LeakFlow {
  return {
    name: `send with format=${format} to ${destination}`,
    runFlow(fixture, signal) {
      queueSaveTarget(fixture, signal);
      return sendTestFiles(
        fixture,
        [fixture.file],
        { format, destination, sign: false },
        { signal },
      );
    },
  };
}

export const LEAK_FLOWS: LeakFlow[] = [
  { name: 'capture', runFlow: (fixture, signal) => runTestBurst(fixture, { signal }) },
  {
    name: 'capture with deferred signing',
    prepareFlow: async ({ openKeychain }) => openKeychain.requirePassphrase(),
    runFlow: (fixture) => runTestBurst(fixture),
  },
  {
    name: 'retry of a failed capture',
    prepareFlow(fixture) {
      fixture.openKeychain.failNextRequest('SIGN_AND_ENCRYPT', new Error('Injected failure'));
      return runTestBurst(fixture);
    },
    runFlow: ({ services }) =>
      services.captureQueue.resumeJobs(services.captureJobStore.getJobs(), 1),
  },
  { name: 'view', runFlow: viewFile },
  {
    name: 'view with the image cache',
    retainedArea: 'imageCache',
    prepareFlow: ({ services }) => services.settingsStore.updateSettings({ imageCache: true }),
    runFlow: viewFile,
  },
  {
    name: 'view a PDF',
    async prepareFlow(fixture) {
      fixture.file = await addTestFile(fixture.services, 'Tax.pdf', { content: createTestPdf(3) });
    },
    runFlow: viewFile,
  },
  { name: 'rename', runFlow: ({ file, services }) => renameFile(services, file.id, 'Rent') },
  { name: 'move', runFlow: ({ file, services }) => moveFile(services, file.id, 'private') },
  {
    name: 'duplicate',
    runFlow: ({ file, services }) => duplicateFile(services, file.id, 'private'),
  },
  {
    name: 'note',
    async runFlow({ file, services }) {
      const address = { type: 'file', id: file.id } as const;
      await addTestDraft(services, address, { body: NOTE_BODY });
      const note = await loadNote(services, address);
      await loadNoteFile(services, await saveNoteChanges(services, note, { body: NOTE_BODY }));
    },
  },
  {
    name: 'copy in',
    runFlow: ({ externalFile, services }) => importFile(services, externalFile, 'appPublic'),
  },
  {
    name: 'receive of a signed-only message',
    async prepareFlow({ documentStore, incomingFileSource, keys }) {
      const message = await signBytes(PHOTO, { signer: keys.lawOffice, armor: true });
      incomingFileSource.sendFiles([await documentStore.addFile(SOURCE_PATH, message)]);
    },
    async runFlow({ incomingFileSource, services }, signal) {
      const batch = createImportBatch(services, await incomingFileSource.takeFiles(), 'appPublic');
      return runBatch(batch.items, batch.operation, { signal });
    },
  },
  {
    name: 'copy out',
    runFlow(fixture, signal) {
      queueSaveTarget(fixture, signal);
      return exportToSaveTarget(fixture.services, fixture.file);
    },
  },
  {
    name: 'copy out to a directory',
    async runFlow({ documentStore, file, services }) {
      const { uri } = await documentStore.addDirectory('Drive');
      return exportToDirectory(services, { ...file, directoryUri: uri });
    },
  },
  { name: 'share', runFlow: ({ file, services }) => shareFile(services, file) },
  {
    name: 'zip',
    runFlow: ({ plainFile, services }, signal) =>
      createArchive(services, selectFile(plainFile), { signal }),
  },
  {
    name: 'unzip',
    async prepareFlow(fixture) {
      const content = buildZip({ name: 'Scan.jpg', content: PHOTO, method: 0 });
      fixture.file = await addTestFile(fixture.services, 'Tax.zip', { content, sign: false });
    },
    async runFlow({ file, services }, signal) {
      const { extraction } = await createTestExtraction(services, file.id);
      return extraction.extractEntries({ signal });
    },
  },
  {
    name: 'encrypt',
    runFlow: async ({ plainFile, services }) =>
      deleteOriginal(services, await encryptFile(services, plainFile.id, []), confirmLosses),
  },
  {
    name: 'decrypt',
    retainedArea: 'plainCopies',
    runFlow: ({ file, services }) => decryptToPlainCopy(services, file.id),
  },
  { name: 'sign', runFlow: ({ file, services }) => signFile(services, file.id, confirmLosses) },
  {
    name: 'sign a plaintext file',
    runFlow: ({ plainFile, services }) => signFile(services, plainFile.id, confirmLosses),
  },
  {
    name: 'verify',
    prepareFlow: (fixture) =>
      addDetachedSignature(fixture, 'Lease.jpg.sig', fixture.keys.lawOffice, PHOTO),
    runFlow: ({ file, services }) => verifyTarget(services, file),
  },
  {
    name: 're-encrypt',
    runFlow: ({ file, keys, services }) =>
      reencryptFile(services, file.id, { recipientKeyIds: [keys.accountant.keyId], confirmLosses }),
  },
  {
    name: 'rotate and crop',
    runFlow: ({ file, services }, signal) =>
      saveEditedCopy(services, file.id, { edit: EDIT, confirmLosses, signal }),
  },
  createSendFlow('single', 'shareSheet'),
  createSendFlow('pdf', 'systemPicker'),
  createSendFlow('zip', 'location'),
  {
    name: 'open in another app',
    retainedArea: 'otherApps',
    runFlow: ({ file, services }) => openInOtherApp(services, file.id),
  },
  {
    name: 'trash',
    async runFlow({ file, plainFile, services }) {
      await trashEntry(services, plainFile);
      await trashEntry(services, file);
      await restoreAllEntries(services);
    },
  },
  { name: 'backup', runFlow: backUpToDrive },
  {
    name: 'restore',
    async prepareFlow(fixture) {
      await backUpToDrive(fixture);
      // Another file takes the name, so restored plaintext would not be at an allowed path.
      await fixture.fileStore.writeBytes(fixture.plainFile.path, new Uint8Array(1));
    },
    runFlow: (fixture) => restoreFromDrive(fixture),
  },
  { name: 'integrity check', runFlow: ({ services }) => runIntegrityCheck(services) },
  {
    name: 'repair',
    async prepareFlow(fixture) {
      await backUpToDrive(fixture);
      await modifyByte(fixture.fileStore, fixture.file.path);
      await runIntegrityCheck(fixture.services);
    },
    runFlow: ({ services }) => repairGroup(services, 'damaged'),
  },
  {
    name: 'key rotation',
    prepareFlow: (fixture) => switchOwnerKey(fixture, fixture.keys.lawOffice),
    runFlow: ({ services }) => rotateOwnerKey(services, confirmLosses),
  },
];
