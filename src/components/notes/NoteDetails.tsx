import Folder from 'lucide-react-native/icons/folder';

import { FileThumbnail } from '@/components/files/FileThumbnail';
import { RowContent } from '@/components/primitives/RowContent';
import { RowGroup } from '@/components/primitives/RowGroup';
import { SignatureRow } from '@/components/viewer/SignatureRow';
import { SIZES } from '@/constants/layout';
import type { Note } from '@/services/notes/loadNote';
import { getTargetDisplayName, type NoteTarget } from '@/services/notes/noteTargets';
import type { FileKind } from '@/types/files';

const KIND_NOUNS: Record<FileKind, string> = {
  photo: 'photo',
  document: 'document',
  zip: 'ZIP file',
  note: 'note',
};

function TargetRow({ target }: { target: NoteTarget }) {
  const file = target.type === 'file' ? target.entry : null;
  return (
    <RowContent
      title={getTargetDisplayName(target)}
      subtitle={`Attached to this ${file ? KIND_NOUNS[file.kind] : 'folder'}`}
      icon={Folder}
      leading={file && <FileThumbnail file={file} size={SIZES.iconTile} />}
      numberOfLines={1}
    />
  );
}

/** What the note is attached to, and the signature status of its stored version. */
export function NoteDetails({ note: { target, stored } }: { note: Note }) {
  if (!target && !stored) return null;
  return (
    <RowGroup>
      {target && <TargetRow target={target} />}
      {stored && <SignatureRow file={stored.file} />}
    </RowGroup>
  );
}
