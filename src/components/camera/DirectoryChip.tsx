import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Folder from 'lucide-react-native/icons/folder';

import { pickDirectory } from '@/components/directories/pickDirectory';
import { Chip } from '@/components/primitives/Chip';
import type { DirectoryEntry } from '@/types/files';

interface DirectoryChipProps {
  directory: DirectoryEntry;
  onChange: (directoryId: string) => void;
}

export function DirectoryChip({ directory, onChange }: DirectoryChipProps) {
  async function changeDirectory() {
    const pickedDirectory = await pickDirectory({
      title: 'Save photos in',
      confirmLabel: 'Save here',
      initialDirectoryId: directory.id,
    });
    if (pickedDirectory) onChange(pickedDirectory.id);
  }

  return (
    <Chip
      label={directory.name}
      accessibilityLabel={`Save photos in ${directory.name}`}
      icon={Folder}
      trailingIcon={ChevronDown}
      onPress={changeDirectory}
    />
  );
}
