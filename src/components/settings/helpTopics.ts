import { DEMO_USER_ID } from '@/constants/keys';
import { LOCATION_NAMES } from '@/constants/locations';
import type { StoragePaths } from '@/types/fileStore';

import type { HelpTopic } from './showHelpSheet';

export const DEMO_KEY_TOPIC: HelpTopic = {
  title: 'Demo key',
  paragraphs: [
    {
      heading: 'Made on this phone',
      text: 'Sealfolio comes with no key, because everyone would have a copy of it. OpenKeychain makes a demo key that only you have.',
    },
    {
      heading: 'How to get one',
      text: `Tap the button below. When OpenKeychain asks, let it create a key for ${DEMO_USER_ID}, or choose the one that it made before.`,
    },
    {
      heading: 'For trying things out',
      text: 'It has no passphrase. For real documents, change to a key of your own. Keep the demo key in OpenKeychain for as long as you need the files made with it.',
    },
  ],
  actionLabel: 'Use a demo key',
};

export const GNUPG_TOPIC: HelpTopic = {
  title: 'Open files on a computer',
  paragraphs: [
    {
      heading: '1. Bring your key',
      text: 'Make a backup in OpenKeychain and copy it to a computer that has GnuPG. When asked for a passphrase, enter the backup code with its dashes.',
      code: 'gpg -d backup.sec.pgp | gpg --import',
    },
    {
      heading: '2. Decrypt a file',
      text: 'Every .asc and .gpg file is standard OpenPGP, so you do not need Sealfolio. This also checks the signature.',
      code: 'gpg -o Lease.jpg -d Lease.jpg.asc',
    },
    {
      heading: 'If you receive files in OCB mode',
      text: 'They open on a computer only. Senders use OCB while your key asks for it. Turn it off with this command and your own address, then export your public key there and send it to them again.',
      code: 'gpg --edit-key you@example.org "setpref AES256 AES SHA512 SHA256 ZLIB ZIP" save',
    },
  ],
};

export function getStorageTopic({ appPublicDirectory }: StoragePaths): HelpTopic {
  return {
    title: 'Where your files are stored',
    paragraphs: [
      {
        heading: LOCATION_NAMES.appPublic,
        text: 'File managers and a computer over USB can copy the encrypted files from here. They can read the names, but not what is inside.',
        code: appPublicDirectory,
      },
      {
        heading: LOCATION_NAMES.private,
        text: 'Only Sealfolio can see these files. Use Copy out or Share to take them elsewhere.',
      },
      {
        heading: 'Before you uninstall',
        text: 'Uninstalling Sealfolio or clearing its storage deletes both folders. Copy your files out first.',
      },
    ],
  };
}
