import ExternalLink from 'lucide-react-native/icons/external-link';

import type { FileAction } from '@/components/files/actions/FileAction';
import { openInOtherApp } from '@/services/viewer/openInOtherApp';
import { REOPEN_OPTIONS } from '@/services/viewer/viewerContent';

import { confirmOpenInOtherApp } from './confirmOpenInOtherApp';

/** For a document that Viewer has opened. */
export const openInOtherAppAction: FileAction = {
  label: 'Open in another app',
  icon: ExternalLink,
  isAvailable: ({ files }) =>
    files.every((file) => file.sigStatus !== 'invalid' && file.trashedAt === null),
  async runAction(services, { files }) {
    if (!(await confirmOpenInOtherApp())) return false;
    for (const { id } of files) await openInOtherApp(services, id, REOPEN_OPTIONS);
    return true;
  },
};
