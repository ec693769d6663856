import { resolveRecipients } from '@/services/fileCryptography/resolveRecipients';
import type { Services } from '@/services/Services';
import type { FileEntry } from '@/types/files';
import { formatList } from '@/utils/format';
import { getKeyName } from '@/utils/keyNames';

/**
 * Names the other known keys in the headers of `files`, or returns null if there are none. No
 * signature covers a header, so the user sees these names before anything is encrypted to them.
 */
export async function describeListedRecipients(
  services: Services,
  files: Pick<FileEntry, 'recipientKeyIds'>[],
): Promise<string | null> {
  const headerKeyIds = new Set(files.flatMap(({ recipientKeyIds }) => recipientKeyIds));
  const { recipients } = await resolveRecipients(services, [...headerKeyIds]);
  return recipients.length === 0 ? null : formatList(recipients.map(getKeyName));
}
