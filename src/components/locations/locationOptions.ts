import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Download from 'lucide-react-native/icons/download';
import Folder from 'lucide-react-native/icons/folder';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import Image from 'lucide-react-native/icons/image';

import type { StorageLocation } from '@/types/files';

export const LOCATION_OPTIONS: Record<StorageLocation, { icon: LucideIcon; description: string }> =
  {
    appPublic: { icon: Folder, description: 'File managers and USB can reach it' },
    private: { icon: FolderLock, description: 'No other app can see it' },
    download: { icon: Download, description: 'Shared with other apps' },
    pictures: { icon: Image, description: 'Shared with gallery apps' },
    dcim: { icon: Camera, description: 'Shared with the phone’s camera app' },
  };
