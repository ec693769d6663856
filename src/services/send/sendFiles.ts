import type { EncryptOptions } from '@/security/KeyService';
import { throwIfCanceled } from '@/utils/errors';
import { getInnerFileName } from '@/utils/fileNames';

import { writeZip, type ZipInput } from '../archive/zip/writeZip';
import type { TaskControl } from '../batch/runBatch';
import { addFile } from '../files/addFile';
import { getWrittenSignatureState } from '../files/signatureStates';
import { withStagingFile } from '../files/staging';
import { saveRecipientSelection } from '../keys/recipients';
import { assertFileFits } from '../storage/freeSpace';
import { exportToSaveTarget } from '../transfer/exportFile';
import { shareStagingFile } from '../transfer/shareFile';
import { writePdf } from './pdf/writePdf';
import { assertSendable, estimateOutputBytes, estimatePlaintextBytes } from './sendChecks';
import { assertValidOutputStem, getOutputName } from './sendNames';
import type { SendContent, SendDependencies, SendRequest } from './SendRequest';
import { resolveContentNames, withOutgoingFile } from './sourceContent';
import { listZipEntries } from './zipEntries';

function listZipInputs(dependencies: SendDependencies, content: SendContent): ZipInput[] {
  return listZipEntries(content).map(({ file, path }) => ({
    path,
    modifiedAt: file.modifiedAt,
    sizeBytes: estimatePlaintextBytes(file),
    withSource: (copySource) => withOutgoingFile(dependencies, file, content, copySource),
  }));
}

/** Gives `operation` the one file that a recipient gets by decrypting, and deletes it afterwards. */
function withPlaintext(
  dependencies: SendDependencies,
  content: SendContent,
  control: TaskControl,
  operation: (path: string) => Promise<void>,
): Promise<void> {
  const { fileStore, plaintextStore } = dependencies;
  const [firstFile] = content.files;
  if (content.format === 'single' && firstFile) {
    return withOutgoingFile(dependencies, firstFile, content, operation);
  }
  return plaintextStore.withWorkingFile(async (path) => {
    if (content.format === 'pdf') await writePdf(dependencies, content, path, control);
    else await writeZip(fileStore, listZipInputs(dependencies, content), path, control);
    await operation(path);
  });
}

async function deliverCiphertext(
  dependencies: SendDependencies,
  request: SendRequest,
  path: string,
  encryptOptions: EncryptOptions,
): Promise<void> {
  const { destination, directoryId } = request;
  const name = getOutputName(request);
  if (destination === 'shareSheet') {
    await shareStagingFile(dependencies, { path, name });
  } else if (destination === 'systemPicker') {
    await exportToSaveTarget(dependencies, { path, name, containsPlaintext: false });
  } else {
    const signature = getWrittenSignatureState(encryptOptions);
    await addFile(dependencies, { sourcePath: path, directoryId, name, signature });
  }
}

async function encryptAndDeliver(
  dependencies: SendDependencies,
  request: SendRequest,
  control: TaskControl,
): Promise<void> {
  const { keyService, settingsStore } = dependencies;
  const { recipientKeyIds, sign } = request;
  const ownerKeyId = settingsStore.getSettings().ownKeyId;
  const encryptOptions = { ownerKeyId, recipientKeyIds, sign, armor: false };
  const innerFileName = getInnerFileName(getOutputName(request));

  await withStagingFile(dependencies, async (outputPath) => {
    await withPlaintext(dependencies, request, control, async (path) => {
      throwIfCanceled(control.signal);
      await keyService.encryptData({
        ...encryptOptions,
        input: { path },
        outputPath,
        innerFileName,
      });
    });
    throwIfCanceled(control.signal);
    await deliverCiphertext(dependencies, request, outputPath, encryptOptions);
  });
}

/**
 * Delivers `request.files` as one binary OpenPGP message, or nothing if any of them fails. Resolves
 * to the name of the message.
 */
export async function sendFiles(
  dependencies: SendDependencies,
  request: SendRequest,
  control: TaskControl = {},
): Promise<string> {
  assertSendable(request);
  assertValidOutputStem(request.stem);
  await assertFileFits(dependencies, request.directoryId, estimateOutputBytes(request));
  await saveRecipientSelection(dependencies, { keyIds: request.recipientKeyIds, isDefault: false });
  control.onProgress?.({ completedCount: 0, totalCount: request.files.length });

  const files = await resolveContentNames(dependencies, request.files, control.signal);
  await encryptAndDeliver(dependencies, { ...request, files }, control);
  return getOutputName({ ...request, files });
}
