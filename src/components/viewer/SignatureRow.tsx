import { ListRow } from '@/components/primitives/ListRow';
import { useServices } from '@/contexts/ServicesContext';
import { useFileKeys } from '@/hooks/viewer/useFileKeys';
import { useHasFileChanged } from '@/hooks/viewer/useHasFileChanged';
import { useRecheckedFile } from '@/hooks/viewer/useRecheckedFile';
import type { FileEntry } from '@/types/files';

import { explainSignature } from './explainSignature';
import { describeKeys, SIGNATURE_DESCRIPTIONS } from './signatureDescription';

/** A `RowGroup` row with the signature status, the signer and the recipients of `file`. */
export function SignatureRow({ file: openedFile }: { file: FileEntry }) {
  const services = useServices();
  const file = useRecheckedFile(openedFile);
  const keys = useFileKeys(file);
  const status = useHasFileChanged(file) ? 'changed' : file.sigStatus;
  const { icon, tone, title, message } = SIGNATURE_DESCRIPTIONS[status];
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={title}
      subtitle={describeKeys(file, keys)}
      numberOfLines={3}
      onPress={message ? () => explainSignature(services, file, status) : undefined}
    />
  );
}
