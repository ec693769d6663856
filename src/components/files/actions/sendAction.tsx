import Send from 'lucide-react-native/icons/send';

import { runWithProgress } from '@/components/batch/runWithProgress';
import { showSendFailure } from '@/components/send/runSend';
import { SendSheet } from '@/components/send/SendSheet';
import { planSend } from '@/services/send/planSend';
import { showOverlay } from '@/store/overlayStore';
import { countEntries } from '@/utils/selection';

import type { FileAction } from './FileAction';

/** Up to this many files are listed so quickly that a progress dialog would only flash. */
const MAX_FILE_COUNT_WITHOUT_PROGRESS = 50;

export const sendAction: FileAction = {
  label: 'Send',
  icon: Send,
  isAvailable: (selection) => countEntries(selection) > 0,

  async runAction(services, selection) {
    const { files, directories } = selection;
    const needsProgress = directories.length > 0 || files.length > MAX_FILE_COUNT_WITHOUT_PROGRESS;
    try {
      const plan = await (needsProgress
        ? runWithProgress('Finding files', ({ signal }) => planSend(services, selection, signal))
        : planSend(services, selection));
      const isSent = await showOverlay<boolean>((close) => (
        <SendSheet plan={plan} onClose={close} />
      ));
      return isSent ?? false;
    } catch (error) {
      const fileCount = directories.length > 0 ? null : files.length;
      await showSendFailure('This cannot be sent', error, fileCount);
      return false;
    }
  },
};
