import { useIndexQuery } from '@/hooks/useIndexQuery';
import { getFileKeys, type FileKeys } from '@/services/viewer/fileDetails';
import type { FileEntry } from '@/types/files';

const NO_KEYS: FileKeys = { signer: null, recipients: [], ownerKeyIds: [], unknownKeyIds: [] };

export function useFileKeys(file: FileEntry): FileKeys {
  const { data = NO_KEYS } = useIndexQuery(
    ['fileKeys', file.sigStatus, file.signerKeyId, file.recipientKeyIds],
    (services) => getFileKeys(services, file),
  );
  return data;
}
