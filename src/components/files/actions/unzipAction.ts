import PackageOpen from 'lucide-react-native/icons/package-open';

import { unzipFiles } from '@/components/archive/unzipFiles';

import type { FileAction } from './FileAction';

export const unzipAction: FileAction = {
  label: 'Unzip',
  icon: PackageOpen,
  isAvailable: ({ files, directories }) =>
    directories.length === 0 && files.length > 0 && files.every(({ kind }) => kind === 'zip'),
  runAction: async (services, { files }) => (await unzipFiles(services, files)) !== null,
};
