import { Button, type ButtonProps } from '@/components/primitives/Button';
import { useServices } from '@/contexts/ServicesContext';
import type { FileEntry } from '@/types/files';
import { selectFile } from '@/utils/selection';

import { openInOtherAppAction } from './openInOtherAppAction';

interface OpenInOtherAppButtonProps extends Pick<ButtonProps, 'variant'> {
  file: FileEntry;
}

export function OpenInOtherAppButton({ file, variant }: OpenInOtherAppButtonProps) {
  const services = useServices();
  const selection = selectFile(file);
  if (!openInOtherAppAction.isAvailable(selection)) return null;
  return (
    <Button
      label={openInOtherAppAction.label}
      icon={openInOtherAppAction.icon}
      variant={variant}
      onPress={() => openInOtherAppAction.runAction(services, selection)}
    />
  );
}
