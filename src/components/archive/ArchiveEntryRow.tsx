import type { LucideIcon } from 'lucide-react-native';
import Folder from 'lucide-react-native/icons/folder';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';

import { ListRow } from '@/components/primitives/ListRow';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import type { ArchiveEntry } from '@/services/archive/openArchive';
import type { FileKind } from '@/types/files';
import { getKindFromName } from '@/utils/contentTypes';
import { formatByteSize } from '@/utils/format';
import { sanitizeFileName } from '@/utils/nameRules';

const KIND_ICONS: Record<FileKind, LucideIcon> = {
  photo: Image,
  note: FileText,
  zip: FileArchive,
  document: File,
};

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

  const details = [isDirectory ? 'Folder' : formatByteSize(sizeBytes), directoryNames.join(' › ')];
  return (
    <ListRow
      icon={isDirectory ? Folder : KIND_ICONS[getKindFromName(name)]}
      title={sanitizeFileName(name)}
      subtitle={details.filter(Boolean).join(' · ')}
      numberOfLines={2}
    />
  );
}
