import ExternalLink from 'lucide-react-native/icons/external-link';

import type { FileAction } from '@/components/files/actions/FileAction';
import type { Services } from '@/services/Services';
import { openInOtherApp } from '@/services/viewer/openInOtherApp';
import { REOPEN_OPTIONS } from '@/services/viewer/viewerContent';
import type { FileEntry } from '@/types/files';
import { selectFile } from '@/utils/selection';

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

/** Returns the press handler, or undefined if `file` must not reach another app. */
export function bindOpenInOtherApp(services: Services, file: FileEntry) {
  const selection = selectFile(file);
  if (!openInOtherAppAction.isAvailable(selection)) return undefined;
  return () => openInOtherAppAction.runAction(services, selection);
}
