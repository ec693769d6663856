import Folder from 'lucide-react-native/icons/folder';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { KIND_APPEARANCES } from '@/components/files/FileThumbnail';
import { ListRow } from '@/components/primitives/ListRow';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import type { ArchiveEntry } from '@/services/archive/openArchive';
import { getKindFromName } from '@/utils/contentTypes';
import { formatByteSize } from '@/utils/format';
import { sanitizeFileName } from '@/utils/nameRules';

export function ArchiveEntryRow({ entry }: { entry: ArchiveEntry }) {
  const { name, rawName, directoryNames, isDirectory, sizeBytes, errorCode } = entry;
  if (errorCode) {
    return (
      <ListRow
        icon={TriangleAlert}
        iconTone="error"
        title={rawName || 'No name'}
        subtitle={`Will be skipped. ${ERROR_MESSAGES[errorCode]}`}
        subtitleTone="error"
        numberOfLines={4}
      />
    );
  }

  const { icon, tone } = KIND_APPEARANCES[getKindFromName(name)];
  const details = [isDirectory ? 'Folder' : formatByteSize(sizeBytes), directoryNames.join(' › ')];
  return (
    <ListRow
      icon={isDirectory ? Folder : icon}
      iconTone={isDirectory ? 'primary' : tone}
      title={sanitizeFileName(name)}
      subtitle={details.filter(Boolean).join(' · ')}
      numberOfLines={2}
    />
  );
}
