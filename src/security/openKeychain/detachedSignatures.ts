import { KIB } from '@/constants/limits';
import type { DetachedSignRequest, DetachedVerifyRequest } from '@/security/KeyService';
import { skipByteOrderMark } from '@/security/packets/armor';
import { parseMessageHeader } from '@/security/packets/messageHeader';
import type { SignatureResult } from '@/types/keys';
import { AppError } from '@/utils/errors';

import { diagnoseSignFailure } from './failureDiagnosis';
import { getInputFields, type OperationContext } from './operationContext';
import { isGenericError, mapSignatureResult, requireSuccess } from './responses';

const MAX_SIGNATURE_PROMPT_COUNT = 1;
/** The signature travels as an Intent extra, and a large one fails the Binder transaction. */
const MAX_SIGNATURE_BYTES = 64 * KIB;
const INVALID_SIGNATURE: SignatureResult = { status: 'invalid', signerKeyId: null };

function isDetachedSignature(bytes: Uint8Array): boolean {
  return (
    bytes.length <= MAX_SIGNATURE_BYTES && parseMessageHeader(bytes).type === 'detachedSignature'
  );
}

export async function createDetachedSignature(
  context: OperationContext,
  { input, ownerKeyId, armor, allowPrompt = true }: DetachedSignRequest,
): Promise<Uint8Array> {
  const response = await context.queue.sendRequest(
    { action: 'DETACHED_SIGN', signKeyId: ownerKeyId, asciiArmor: armor, ...getInputFields(input) },
    allowPrompt ? MAX_SIGNATURE_PROMPT_COUNT : 0,
  );
  if (isGenericError(response)) throw await diagnoseSignFailure(context, ownerKeyId);
  const { detachedSignature } = requireSuccess(response, 'DETACHED_SIGN');
  if (!detachedSignature || !isDetachedSignature(detachedSignature)) {
    throw new AppError('signingFailed', `Response has no signature (ownerKeyId=${ownerKeyId})`);
  }
  return detachedSignature;
}

export async function verifyDetachedSignature(
  { queue }: OperationContext,
  { input, signature, allowPrompt = true }: DetachedVerifyRequest,
): Promise<SignatureResult> {
  if (!isDetachedSignature(signature)) return INVALID_SIGNATURE;
  const response = await queue.sendRequest(
    {
      action: 'DECRYPT_VERIFY',
      detachedSignature: skipByteOrderMark(signature),
      ...getInputFields(input),
    },
    allowPrompt ? MAX_SIGNATURE_PROMPT_COUNT : 0,
  );
  if (isGenericError(response)) return INVALID_SIGNATURE;
  return mapSignatureResult(requireSuccess(response, 'DECRYPT_VERIFY'));
}
