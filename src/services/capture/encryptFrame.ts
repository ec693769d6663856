import type { EncryptOptions } from '@/security/KeyService';
import type { CaptureJob } from '@/types/capture';
import { hasErrorCode } from '@/utils/errors';

import type { Services } from '../Services';

type Dependencies = Pick<Services, 'keyService' | 'settingsStore'>;

/** Uses the current owner key, because the user may have replaced it since the shutter. */
export function getJobEncryptOptions(
  { settingsStore }: Pick<Services, 'settingsStore'>,
  { recipientKeyIds, armor, sign }: CaptureJob,
): EncryptOptions {
  const ownerKeyId = settingsStore.getSettings().ownKeyId;
  return { ownerKeyId, recipientKeyIds, armor, sign };
}

/** Returns `options` without the part that `error` may be due to, or null if there is none. */
async function getFallbackOptions(
  { keyService }: Dependencies,
  options: EncryptOptions,
  error: unknown,
): Promise<EncryptOptions | null> {
  if (hasErrorCode(error, 'recipientKeyUnusable')) {
    const recipientKeyIds: string[] = [];
    for (const keyId of options.recipientKeyIds) {
      if ((await keyService.getKeyUsability(keyId)) === 'usable') recipientKeyIds.push(keyId);
    }
    const hasRemovedKey = recipientKeyIds.length < options.recipientKeyIds.length;
    return hasRemovedKey ? { ...options, recipientKeyIds } : null;
  }
  const mayBeSigningError = hasErrorCode(
    error,
    'promptRequired',
    'signingFailed',
    'encryptionFailed',
    'keyManagerFailed',
  );
  return options.sign && mayBeSigningError ? { ...options, sign: false } : null;
}

/**
 * Encrypts the frame of `job` to `outputPath` and returns the options that succeeded. It never
 * prompts, and it gives up the signature or an unusable recipient before it gives up the photo.
 */
export async function encryptFrame(
  dependencies: Dependencies,
  job: CaptureJob,
  outputPath: string,
  options = getJobEncryptOptions(dependencies, job),
): Promise<EncryptOptions> {
  try {
    await dependencies.keyService.encryptData({
      ...options,
      input: { path: job.tempPath },
      outputPath,
      innerFileName: job.innerFileName,
      allowPrompt: false,
    });
    return options;
  } catch (error) {
    const fallbackOptions = await getFallbackOptions(dependencies, options, error);
    if (!fallbackOptions) throw error;
    return encryptFrame(dependencies, job, outputPath, fallbackOptions);
  }
}
