import type { EncryptRequest } from '@/security/KeyService';
import { readMessageHeader } from '@/security/packets/messageHeader';
import { AppError } from '@/utils/errors';

import { diagnoseEncryptFailure } from './failureDiagnosis';
import { getInputFields, type OperationContext } from './operationContext';
import { isGenericError, isKeyIdSet, requireSuccess } from './responses';

const MAX_ENCRYPT_PROMPT_COUNT = 1;
const COMPRESSED_FILE_NAME = /\.(jpe?g|png|pdf|zip)$/i;

export async function encryptData(context: OperationContext, request: EncryptRequest) {
  const { ownerKeyId, sign, outputPath, innerFileName, allowPrompt = true } = request;
  // Without recipients, SIGN_AND_ENCRYPT reports success and writes signed plaintext.
  if (!isKeyIdSet(ownerKeyId)) {
    throw new AppError('noRecipients', `ownerKeyId must be set (outputPath=${outputPath})`);
  }
  const keyIds = [...new Set([ownerKeyId, ...request.recipientKeyIds])];
  const action = sign ? 'SIGN_AND_ENCRYPT' : 'ENCRYPT';

  const response = await context.queue.sendRequest(
    {
      action,
      keyIds,
      ...(sign && { signKeyId: ownerKeyId }),
      asciiArmor: request.armor,
      enableCompression: !COMPRESSED_FILE_NAME.test(innerFileName),
      originalFilename: innerFileName,
      ...getInputFields(request.input),
      outputPath,
    },
    allowPrompt ? MAX_ENCRYPT_PROMPT_COUNT : 0,
  );
  if (isGenericError(response)) throw await diagnoseEncryptFailure(context, request);
  requireSuccess(response, action);

  const { type, recipientKeyIds } = await readMessageHeader(context.fileStore, outputPath);
  if (type !== 'encrypted' || recipientKeyIds.length < keyIds.length) {
    throw new AppError(
      'encryptionFailed',
      `Output is not encrypted to keyIds=${keyIds} (type=${type}, recipientKeyIds=${recipientKeyIds})`,
    );
  }
}
