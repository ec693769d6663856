import Share2 from 'lucide-react-native/icons/share-2';

import {
  confirmPlaintextExport,
  confirmUnexpectedPlaintext,
} from '@/components/transfer/confirmPlaintextExport';
import { refreshFile } from '@/services/scan/reconcileFiles';
import { shareFile } from '@/services/transfer/shareFile';
import { getSingleFile } from '@/utils/selection';

import type { FileAction } from './FileAction';

export const shareAction: FileAction = {
  label: 'Share',
  icon: Share2,
  isAvailable: (selection) => getSingleFile(selection) !== null,

  async runAction(services, selection) {
    const selectedFile = getSingleFile(selection);
    if (!selectedFile) return false;
    const file = await refreshFile(services, selectedFile.id);
    if (!(await confirmPlaintextExport([file], 'Share'))) return false;
    await shareFile(services, file, (name) => confirmUnexpectedPlaintext(name, 'Share'));
    return true;
  },
};
