import * as openpgp from 'openpgp';

import type { OpenKeychainSuccess } from '@/types/openKeychain';

import type { KeychainState } from './KeychainState';
import { getKeyId, getUserId, isExpired, isInsecure } from './keyProperties';
import { formatKeyId, isFulfilled, type OpenPgpMessage } from './openPgpData';

/** The values of `OpenPgpSignatureResult.getResult()`. */
const SIGNATURE_RESULT = {
  noSignature: -1,
  invalidSignature: 0,
  validKeyConfirmed: 1,
  keyMissing: 2,
  validKeyUnconfirmed: 3,
  keyRevoked: 4,
  keyExpired: 5,
  keyInsecure: 6,
};

const INSECURE_HASHES = [openpgp.enums.hash.md5, openpgp.enums.hash.sha224];

// OpenKeychain checks the data first and judges the algorithms afterwards.
const VERIFY_CONFIG: openpgp.Config = {
  ...openpgp.config,
  rejectHashAlgorithms: new Set(),
  rejectMessageHashAlgorithms: new Set(),
};

type SignatureExtras = Pick<
  OpenKeychainSuccess,
  'signatureResult' | 'signatureKeyId' | 'signatureUserId'
>;

async function isSubkeyRevoked(subkey: openpgp.Subkey): Promise<boolean> {
  const [bindingSignature] = subkey.bindingSignatures;
  return !!bindingSignature && subkey.isRevoked(bindingSignature, subkey.mainKey.keyPacket);
}

/** Judges `key` as of today, not as of the time of `signature`. */
async function classifySigner(
  key: openpgp.Key,
  signature: openpgp.SignaturePacket,
): Promise<number> {
  const [subkey] = key.getSubkeys(signature.issuerKeyID);
  if ((await key.isRevoked()) || (subkey && (await isSubkeyRevoked(subkey)))) {
    return SIGNATURE_RESULT.keyRevoked;
  }
  if ((await isExpired(key)) || (subkey && (await isExpired(subkey)))) {
    return SIGNATURE_RESULT.keyExpired;
  }
  const hasInsecureHash = INSECURE_HASHES.some((hash) => hash === signature.hashAlgorithm);
  if (hasInsecureHash || isInsecure(subkey ?? key)) return SIGNATURE_RESULT.keyInsecure;
  return key.isPrivate()
    ? SIGNATURE_RESULT.validKeyConfirmed
    : SIGNATURE_RESULT.validKeyUnconfirmed;
}

/** Checks the first of `signatures` whose key is stored against the literal data of `message`. */
export async function verifySignatures(
  state: KeychainState,
  message: OpenPgpMessage,
  signatures: openpgp.SignaturePacket[],
): Promise<SignatureExtras> {
  const signature =
    signatures.find(({ issuerKeyID }) => state.findKeyBySubkeyId(issuerKeyID)) ?? signatures[0];
  if (!signature) return { signatureResult: SIGNATURE_RESULT.noSignature };

  const { issuerKeyID, signatureType, created } = signature;
  const key = state.findKeyBySubkeyId(issuerKeyID);
  const keyPacket = key?.getKeys(issuerKeyID)[0]?.keyPacket;
  if (!key || !keyPacket) {
    return {
      signatureResult: SIGNATURE_RESULT.keyMissing,
      signatureKeyId: formatKeyId(issuerKeyID),
    };
  }

  const literalPacket = message.packets.findPacket(openpgp.enums.packet.literalData);
  // `openpgp.verify` does not distinguish modified data from a revoked or expired key.
  const isIntact =
    literalPacket !== undefined &&
    signatureType !== null &&
    created !== null &&
    (await isFulfilled(
      signature.verify(keyPacket, signatureType, literalPacket, created, false, VERIFY_CONFIG),
    ));
  if (!isIntact) return { signatureResult: SIGNATURE_RESULT.invalidSignature };

  return {
    signatureResult: await classifySigner(key, signature),
    signatureKeyId: getKeyId(key),
    signatureUserId: getUserId(key),
  };
}
