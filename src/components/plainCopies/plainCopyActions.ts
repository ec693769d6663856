import Eraser from 'lucide-react-native/icons/eraser';
import Upload from 'lucide-react-native/icons/upload';

import { copyOutFiles } from '@/components/transfer/exportFiles';
import { confirmOpenInOtherApp } from '@/components/viewer/confirmOpenInOtherApp';
import {
  deletePlainCopy,
  type PlainCopy,
  type PlainCopyContent,
} from '@/services/fileCryptography/plainCopies';
import type { Services } from '@/services/Services';
import { showToast } from '@/store/toastStore';
import { formatCount } from '@/utils/format';

async function deleteCopies(services: Services, copies: PlainCopy[]): Promise<void> {
  for (const { fileId } of copies) await deletePlainCopy(services, fileId);
  const message = `${formatCount(copies.length, 'plain copy', 'plain copies')} deleted`;
  showToast({ message, tone: 'success' });
}

export function getPlainCopyActions(
  services: Services,
  copies: PlainCopy[],
  onDeleted: () => unknown,
) {
  const suffix = copies.length > 1 ? ' all' : '';
  const sources = copies.map(({ path, name }) => ({ path, name, containsPlaintext: true }));
  return [
    { label: `Copy out${suffix}`, icon: Upload, onPress: () => copyOutFiles(services, sources) },
    {
      label: `Delete${suffix}`,
      icon: Eraser,
      onPress: () => deleteCopies(services, copies).then(onDeleted),
    },
  ];
}

export async function openCopyInOtherApp(
  { shareSheet }: Services,
  { path, contentType }: PlainCopyContent,
): Promise<void> {
  if (await confirmOpenInOtherApp()) await shareSheet.openInOtherApp(path, contentType.mimeType);
}
