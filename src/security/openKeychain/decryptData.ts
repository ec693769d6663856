import type { ErrorCode } from '@/constants/errorMessages';
import type { DecryptRequest, DecryptResult } from '@/security/KeyService';
import {
  parseMessageHeader,
  readMessageHeader,
  type MessageHeader,
} from '@/security/packets/messageHeader';
import type { FileStore } from '@/types/fileStore';
import { AppError } from '@/utils/errors';

import { removeByteOrderMark } from './byteOrderMark';
import { diagnoseDecryptFailure, diagnoseHeader } from './failureDiagnosis';
import { getInputFields, type OperationContext } from './operationContext';
import { isGenericError, mapDecryptResult, requireSuccess } from './responses';

/** Registration, permission to use the key, then its passphrase or security token. */
const MAX_DECRYPT_PROMPT_COUNT = 3;

function createDecryptError(code: ErrorCode, { type, dataFormat, recipientKeyIds }: MessageHeader) {
  return new AppError(
    code,
    `Input cannot be decrypted (type=${type}, dataFormat=${dataFormat}, recipientKeyIds=${recipientKeyIds})`,
  );
}

/** Rejects with the cause if the header of `input` shows that its decryption would fail. */
export async function readDecryptableHeader(
  fileStore: FileStore,
  { input, ownerKeys }: Pick<DecryptRequest, 'input' | 'ownerKeys'>,
): Promise<MessageHeader> {
  const header =
    'path' in input
      ? await readMessageHeader(fileStore, input.path)
      : parseMessageHeader(input.bytes);
  const errorCode = diagnoseHeader(header, ownerKeys);
  if (errorCode) throw createDecryptError(errorCode, header);
  return header;
}

export async function decryptData(
  context: OperationContext,
  { input, outputPath, maxOutputBytes, ownerKeys, allowPrompt = true }: DecryptRequest,
): Promise<DecryptResult> {
  const header = await readDecryptableHeader(context.fileStore, { input, ownerKeys });
  const message = header.armor ? await removeByteOrderMark(context.fileStore, input) : input;
  const response = await context.queue.sendRequest(
    { action: 'DECRYPT_VERIFY', ...getInputFields(message), outputPath, maxOutputBytes },
    allowPrompt ? MAX_DECRYPT_PROMPT_COUNT : 0,
  );
  if (isGenericError(response)) {
    throw createDecryptError(await diagnoseDecryptFailure(context, header, ownerKeys), header);
  }
  return mapDecryptResult(requireSuccess(response, 'DECRYPT_VERIFY'), header);
}
