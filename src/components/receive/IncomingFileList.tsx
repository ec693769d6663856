import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { KIND_APPEARANCES } from '@/components/files/FileThumbnail';
import { Button } from '@/components/primitives/Button';
import { ListRow } from '@/components/primitives/ListRow';
import { RowGroup } from '@/components/primitives/RowGroup';
import { removePendingFiles } from '@/store/incomingFileStore';
import type { ExternalFile } from '@/types/documents';
import { getKindFromName } from '@/utils/contentTypes';
import { formatByteSize, formatCount } from '@/utils/format';
import { sanitizeFileName } from '@/utils/nameRules';

const PAGE_SIZE = 30;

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
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const nextPageCount = Math.min(PAGE_SIZE, files.length - visibleCount);
  return (
    <RowGroup>
      {files.slice(0, visibleCount).map((file) => (
        <IncomingFileRow key={file.uri} file={file} isRemovable={files.length > 1} />
      ))}
      {nextPageCount > 0 && (
        <Button
          label={`Show ${formatCount(nextPageCount, 'more file')}`}
          variant="text"
          onPress={() => setVisibleCount(visibleCount + nextPageCount)}
        />
      )}
    </RowGroup>
  );
}
