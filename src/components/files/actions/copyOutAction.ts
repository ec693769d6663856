import Upload from 'lucide-react-native/icons/upload';

import { copyOutSelection } from '@/components/transfer/exportFiles';
import { countEntries } from '@/utils/selection';

import type { FileAction } from './FileAction';

export const copyOutAction: FileAction = {
  label: 'Copy out',
  icon: Upload,
  isAvailable: (selection) => countEntries(selection) > 0,
  runAction: copyOutSelection,
};
