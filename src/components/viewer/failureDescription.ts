import type { LucideIcon } from 'lucide-react-native';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import ImageOff from 'lucide-react-native/icons/image-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Tone } from '@/constants/colors';
import type { ErrorCode } from '@/constants/errorMessages';
import { getErrorCode, getUserMessage, hasErrorCode, OperationCanceled } from '@/utils/errors';

export type FailureAction = 'retry' | 'unlock' | 'sharePublicKey' | 'tryOtherKeys' | 'openBackup';

interface FailureDescription {
  icon: LucideIcon;
  tone: Tone;
  /** The cause. */
  title: string;
  /** The next step. */
  message?: string;
  /** Main action first. */
  actions: FailureAction[];
}

const KEY_FAILURE = { icon: KeyRound, tone: 'warning' } as const;
const FORMAT_FAILURE = { icon: FileQuestionMark, tone: 'warning' } as const;
const SIZE_FAILURE = {
  ...FORMAT_FAILURE,
  message: 'Copy it out and open it on a computer.',
  actions: [],
};

const DESCRIPTIONS: Partial<Record<ErrorCode, Partial<FailureDescription>>> = {
  promptRequired: {
    icon: Lock,
    tone: 'primary',
    title: 'This file is still locked.',
    message: 'OpenKeychain needs your passphrase or permission to open it.',
    actions: ['unlock'],
  },
  notEncryptedToOwner: {
    ...KEY_FAILURE,
    message: 'Send your public key to the person who made it, and ask them to encrypt it again.',
    actions: ['sharePublicKey', 'tryOtherKeys'],
  },
  secretKeyMissing: {
    ...KEY_FAILURE,
    message: 'Restore the key in OpenKeychain from your key backup, then try again.',
    actions: ['retry', 'tryOtherKeys'],
  },
  hiddenRecipient: {
    ...KEY_FAILURE,
    message: 'Ask the sender to encrypt it to your public key again, without hiding the recipient.',
    actions: ['sharePublicKey'],
  },
  passphraseOnly: {
    ...KEY_FAILURE,
    message:
      'Ask the sender to encrypt it to your public key. If you know the password, copy the file out and open it in OpenKeychain.',
    actions: ['sharePublicKey'],
  },
  ocbUnsupported: {
    ...FORMAT_FAILURE,
    title: 'This file uses OCB mode, which OpenKeychain cannot open.',
    message:
      'Turn OCB off in your key and send the key again, so that the sender can encrypt the file without it. The steps are in Settings, under “Open files on a computer”.',
    actions: [],
  },
  formatUnsupported: {
    ...FORMAT_FAILURE,
    message: 'Ask the sender to encrypt it again in the older format (RFC 4880).',
    actions: [],
  },
  fileEmpty: {
    ...FORMAT_FAILURE,
    message: 'A download or copy probably stopped early. Get the file again.',
    actions: [],
  },
  notOpenPgp: {
    ...FORMAT_FAILURE,
    message: 'Its download may have failed. Get the file again.',
    actions: [],
  },
  fileHasSeveralBlocks: {
    ...FORMAT_FAILURE,
    title: 'This file holds several OpenPGP messages or keys.',
    message: 'Copy it out and save each one as its own file, or ask the sender for separate files.',
    actions: [],
  },
  fileDamaged: {
    message: 'Nothing from it is shown. Restore it from a backup or ask for a new copy.',
    actions: ['openBackup'],
  },
  contentTooLarge: SIZE_FAILURE,
  noteTooLarge: SIZE_FAILURE,
  imageUnreadable: {
    icon: ImageOff,
    tone: 'warning',
    message:
      'It is incomplete or in a format that this phone cannot show. Copy it out and try it on a computer.',
  },
};

export function describeFailure(error: unknown): FailureDescription {
  const code = error instanceof OperationCanceled ? 'promptRequired' : getErrorCode(error);
  return {
    icon: TriangleAlert,
    tone: 'error',
    title: getUserMessage(error),
    actions: ['retry'],
    ...DESCRIPTIONS[code],
  };
}

export function describePdfFailure(pdfError: unknown) {
  const message = hasErrorCode(pdfError, 'pdfPasswordRequired')
    ? 'You need another app to enter it.'
    : 'It is damaged or in a format that this phone cannot show.';
  return { tone: 'warning', title: getUserMessage(pdfError), message } as const;
}
