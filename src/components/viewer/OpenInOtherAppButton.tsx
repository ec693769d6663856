import { Button } from '@/components/primitives/Button';
import { useServices } from '@/contexts/ServicesContext';
import type { FileEntry } from '@/types/files';
import { selectFile } from '@/utils/selection';

import { openInOtherAppAction } from './openInOtherAppAction';

export function OpenInOtherAppButton({ file }: { file: FileEntry }) {
  const services = useServices();
  const selection = selectFile(file);
  if (!openInOtherAppAction.isAvailable(selection)) return null;
  return (
    <Button
      label={openInOtherAppAction.label}
      icon={openInOtherAppAction.icon}
      onPress={() => openInOtherAppAction.runAction(services, selection)}
    />
  );
}
