import FileX from 'lucide-react-native/icons/file-x';

import {
  SIGNATURE_DESCRIPTIONS,
  type SignatureDescription,
} from '@/components/viewer/signatureDescription';
import type {
  VerificationResult,
  VerificationStatus,
} from '@/services/fileCryptography/verificationResults';

export interface VerificationGroup extends SignatureDescription {
  status: VerificationStatus;
  results: VerificationResult[];
}

const DESCRIPTIONS: Record<VerificationStatus, SignatureDescription> = {
  ...SIGNATURE_DESCRIPTIONS,
  damaged: {
    icon: FileX,
    tone: 'error',
    title: 'Invalid: damaged or changed',
    message: 'It no longer decrypts. Restore it from a backup or ask for a new copy.',
  },
};

/** Problems first. */
const STATUS_ORDER: VerificationStatus[] = [
  'damaged',
  'invalid',
  'changed',
  'revokedKey',
  'weakKey',
  'unknownKey',
  'expiredKey',
  'none',
  'valid',
];

export function groupResults(results: VerificationResult[]): VerificationGroup[] {
  return STATUS_ORDER.map((status) => ({
    ...DESCRIPTIONS[status],
    status,
    results: results.filter((result) => result.status === status),
  })).filter((group) => group.results.length > 0);
}
