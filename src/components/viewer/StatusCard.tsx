import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { encryptAction } from '@/components/files/actions/encryptAction';
import { noteAction } from '@/components/files/actions/noteAction';
import { getPlaintextLabel, NOTE_BADGE } from '@/components/files/fileBadges';
import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { ListRow } from '@/components/primitives/ListRow';
import { RowGroup } from '@/components/primitives/RowGroup';
import { useServices } from '@/contexts/ServicesContext';
import { useIndexQuery } from '@/hooks/useIndexQuery';
import { listNotes } from '@/services/files/attachments';
import { sharePublicKey } from '@/services/keys/sharePublicKey';
import type { Services } from '@/services/Services';
import type { ViewerContent } from '@/services/viewer/viewerContent';
import type { FileEntry } from '@/types/files';
import { formatCount, formatDate } from '@/utils/format';
import { selectFile } from '@/utils/selection';

import { FormWarningRow } from './FormWarningRow';
import { bindOpenInOtherApp } from './openInOtherAppAction';
import { SignatureRow } from './SignatureRow';

async function explainWeakEncryption(services: Services): Promise<void> {
  const isConfirmed = await showConfirmation({
    icon: ShieldAlert,
    tone: 'warning',
    title: 'Weak encryption',
    message:
      'Ask the sender to encrypt it again to your current public key, with an up-to-date program. Then delete this copy.',
    confirmLabel: 'Share my public key',
    cancelLabel: 'Close',
  });
  if (isConfirmed) await sharePublicKey(services);
}

function NoteRow({ file }: { file: FileEntry }) {
  const services = useServices();
  const { data: notes } = useIndexQuery(
    ['viewerNotes', file.directoryId, file.name],
    ({ database }) => listNotes(database, file),
  );
  const editedAt = notes?.[0]?.modifiedAt;
  const openNote = () => noteAction.runAction(services, selectFile(file));
  return (
    <ListRow
      icon={NOTE_BADGE.icon}
      iconTone={NOTE_BADGE.tone}
      title={`${formatCount(notes?.length ?? 1, 'note')} attached`}
      subtitle={editedAt && `Edited ${formatDate(editedAt)}`}
      onPress={file.trashedAt === null ? openNote : undefined}
    />
  );
}

interface StatusCardProps {
  file: FileEntry;
  /** Null until the file is decrypted. */
  content: ViewerContent | null;
}

export function StatusCard({ file, content }: StatusCardProps) {
  const services = useServices();
  const canEncrypt = file.trashedAt === null && encryptAction.isAvailable(selectFile(file));
  const encryptFile = () => encryptAction.runAction(services, selectFile(file));
  return (
    <RowGroup>
      {file.containsPlaintext && (
        <ListRow
          icon={LockOpen}
          iconTone="warning"
          title={getPlaintextLabel(file)}
          subtitle={canEncrypt ? 'Tap to encrypt it' : undefined}
          onPress={canEncrypt ? encryptFile : undefined}
        />
      )}
      {content?.encryption === 'weak' && (
        <ListRow
          icon={ShieldAlert}
          iconTone="warning"
          title="Weak encryption"
          subtitle="Made with an outdated cipher or key. Others may be able to read or change it."
          onPress={() => explainWeakEncryption(services)}
        />
      )}
      {content?.hasForm && <FormWarningRow onOpenInOtherApp={bindOpenInOtherApp(services, file)} />}
      <SignatureRow file={file} />
      {file.hasNote && <NoteRow file={file} />}
    </RowGroup>
  );
}
