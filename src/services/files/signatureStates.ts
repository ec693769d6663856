import type { EncryptOptions } from '@/security/KeyService';
import type { FileProperties, SignatureState } from '@/types/files';

const UNSIGNED: SignatureState = {
  signed: false,
  sigStatus: 'none',
  signerKeyId: null,
  isSingleMessage: false,
};

/** The state of a file that the app has just encrypted with `options`. */
export function getWrittenSignatureState({ sign, ownerKeyId }: EncryptOptions): SignatureState {
  return sign
    ? { signed: true, sigStatus: 'unchecked', signerKeyId: ownerKeyId, isSingleMessage: true }
    : { ...UNSIGNED, isSingleMessage: true };
}

/** The state of a file from elsewhere. Only decryption shows whether ciphertext is signed. */
export function getInitialSignatureState({ encrypted }: FileProperties): SignatureState {
  return encrypted ? { ...UNSIGNED, sigStatus: 'unchecked' } : UNSIGNED;
}
