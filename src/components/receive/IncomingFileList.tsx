import X from 'lucide-react-native/icons/x';

import { KIND_APPEARANCES } from '@/components/files/FileThumbnail';
import { Button } from '@/components/primitives/Button';
import { ListRow } from '@/components/primitives/ListRow';
import { RowGroup } from '@/components/primitives/RowGroup';
import { useVisibleItems } from '@/hooks/useVisibleItems';
import { removePendingFiles } from '@/store/incomingFileStore';
import type { ExternalFile } from '@/types/documents';
import { getKindFromName } from '@/utils/contentTypes';
import { formatByteSize, formatCount } from '@/utils/format';
import { sanitizeFileName } from '@/utils/nameRules';

function IncomingFileRow({ file, isRemovable }: { file: ExternalFile; isRemovable: boolean }) {
  const name = sanitizeFileName(file.name);
  const { icon, tone } = KIND_APPEARANCES[getKindFromName(name)];
  const removeAction = {
    icon: X,
    label: `Leave out ${name}`,
    onPress: () => removePendingFiles([file]),
  };
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={name}
      subtitle={file.sizeBytes === null ? undefined : formatByteSize(file.sizeBytes)}
      numberOfLines={2}
      iconAction={isRemovable ? removeAction : undefined}
    />
  );
}

export function IncomingFileList({ files }: { files: ExternalFile[] }) {
  const { visibleItems, nextPageSize, showNextPage } = useVisibleItems(files);
  return (
    <RowGroup>
      {visibleItems.map((file) => (
        <IncomingFileRow key={file.uri} file={file} isRemovable={files.length > 1} />
      ))}
      {nextPageSize > 0 && (
        <Button
          label={`Show ${formatCount(nextPageSize, 'more file')}`}
          variant="text"
          onPress={showNextPage}
        />
      )}
    </RowGroup>
  );
}
