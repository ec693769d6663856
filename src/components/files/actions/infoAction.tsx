import Info from 'lucide-react-native/icons/info';

import { InfoSheet } from '@/components/viewer/InfoSheet';
import { showOverlay } from '@/store/overlayStore';
import { getSingleFile } from '@/utils/selection';

import type { FileAction } from './FileAction';

export const infoAction: FileAction = {
  label: 'Info',
  icon: Info,
  isAvailable: (selection) => getSingleFile(selection) !== null,
  async runAction(_services, selection) {
    const file = getSingleFile(selection);
    if (file) await showOverlay((close) => <InfoSheet file={file} onClose={() => close(null)} />);
    // Nothing changed, so the selection stays.
    return false;
  },
};
