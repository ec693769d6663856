import { router } from 'expo-router';
import Crop from 'lucide-react-native/icons/crop';

import { getSingleFile } from '@/utils/selection';

import type { FileAction } from './FileAction';

export const editAction: FileAction = {
  label: 'Rotate and crop',
  icon: Crop,
  isAvailable(selection) {
    const file = getSingleFile(selection);
    return file?.kind === 'photo' && file.sigStatus !== 'invalid';
  },
  async runAction(_services, selection) {
    const file = getSingleFile(selection);
    if (file) router.navigate({ pathname: '/edit', params: { fileId: file.id } });
    return file !== null;
  },
};
