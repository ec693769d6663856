import type { CaptureJob } from '@/types/capture';
import type { FileEntry, StorageLocation } from '@/types/files';
import { AppError } from '@/utils/errors';
import { getEncryptedFileName } from '@/utils/fileNames';

import { addFile, type NewFile } from '../files/addFile';
import { getWrittenSignatureState } from '../files/signatureStates';
import { withStagingFile } from '../files/staging';
import type { CaptureDependencies } from '../Services';
import { encryptFrame } from './encryptFrame';
import { findStoredPhoto } from './findStoredPhoto';

interface StoredPhoto {
  file: FileEntry;
  /** The job with the directory, the recipients and the signature that `file` actually has. */
  job: CaptureJob;
}

/** The root of the job's location comes first, and private storage is the last resort. */
function getFallbackLocation({ directoryId, location }: CaptureJob): StorageLocation | null {
  if (directoryId !== location) return location;
  return location === 'private' ? null : 'private';
}

async function commitCiphertext(
  dependencies: CaptureDependencies,
  job: CaptureJob,
  ciphertext: Pick<NewFile, 'sourcePath' | 'signature'>,
): Promise<StoredPhoto> {
  let hashedJob = job;
  function recordSha256(ciphertextSha256: string): Promise<void> {
    hashedJob = { ...job, ciphertextSha256 };
    return dependencies.captureJobStore.saveJob(hashedJob);
  }

  try {
    const file = await addFile(dependencies, {
      ...ciphertext,
      id: job.fileId,
      directoryId: job.directoryId,
      name: getEncryptedFileName(job.innerFileName, job.armor),
      kind: 'photo',
      capturedAt: job.capturedAt,
      inspectionDepth: 'ends',
      recordSha256,
    });
    return { file, job: hashedJob };
  } catch (error) {
    const file = await findStoredPhoto(dependencies, hashedJob);
    if (file) return { file, job: hashedJob };
    const location = getFallbackLocation(job);
    if (!location) throw error;
    const redirectedJob = { ...job, directoryId: location, location, isRedirected: true };
    return commitCiphertext(dependencies, redirectedJob, ciphertext);
  }
}

/** Encrypts and commits the frame of `job`, unless an interrupted run has already done so. */
export async function storePhoto(
  dependencies: CaptureDependencies,
  job: CaptureJob,
): Promise<StoredPhoto> {
  const { fileStore } = dependencies;
  const file = await findStoredPhoto(dependencies, job);
  if (file) return { file, job };
  if (!(await fileStore.getFileStat(job.tempPath))?.sizeBytes) {
    throw new AppError('frameLost', `frame is missing or empty (tempPath=${job.tempPath})`);
  }

  return withStagingFile(dependencies, async (sourcePath) => {
    const options = await encryptFrame(dependencies, job, sourcePath);
    const encryptedJob: CaptureJob = {
      ...job,
      state: 'encrypting',
      recipientKeyIds: options.recipientKeyIds,
      isSigned: options.sign,
      ciphertextSha256: null,
      hasSkippedRecipient:
        job.hasSkippedRecipient || options.recipientKeyIds.length < job.recipientKeyIds.length,
    };
    const signature = getWrittenSignatureState(options);
    return commitCiphertext(dependencies, encryptedJob, { sourcePath, signature });
  });
}
