import DirectoryErrorIcon from 'lucide-react-native/icons/folder-x';

import { ListRow } from '@/components/primitives/ListRow';
import { formatCount } from '@/utils/format';

export function UnreadableDirectoriesRow({ directoryCount }: { directoryCount: number }) {
  return (
    <ListRow
      icon={DirectoryErrorIcon}
      iconTone="warning"
      title={`${formatCount(directoryCount, 'folder')} could not be read`}
      subtitle="Files may have been left out. Run the check again."
    />
  );
}
