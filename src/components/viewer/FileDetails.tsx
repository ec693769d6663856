import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/primitives/Text';
import { SPACING } from '@/constants/layout';
import { LOCATION_NAMES } from '@/constants/locations';
import { TYPOGRAPHY } from '@/constants/typography';
import { getDirectory } from '@/database/directories';
import { useIndexQuery } from '@/hooks/useIndexQuery';
import { useFileKeys } from '@/hooks/viewer/useFileKeys';
import type { FileEntry } from '@/types/files';
import type { KeyRef } from '@/types/keys';
import { formatByteSize, formatDateTime, formatFingerprint } from '@/utils/format';
import { getKeyEmail, getKeyName, OWNER_NAME } from '@/utils/keyNames';
import { getParentPath, getRelativeSegments } from '@/utils/paths';

interface DetailRowProps {
  label: string;
  /** The row is omitted without it. */
  value: string | null | undefined;
  isMonospace?: boolean;
}

function DetailRow({ label, value, isMonospace }: DetailRowProps) {
  if (!value) return null;
  return (
    <View accessible style={styles.row}>
      <Text variant="caption" tone="muted" style={styles.label}>
        {label}
      </Text>
      <Text selectable variant={isMonospace ? 'monospace' : 'caption'} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

function describeFormat({ encrypted, armor }: FileEntry): string {
  if (!encrypted) return 'Not encrypted';
  return armor ? 'OpenPGP, ASCII-armored' : 'OpenPGP, binary';
}

function describeKey(keyId: string, keyRef: KeyRef | null): string {
  if (!keyRef) return `Key ${formatFingerprint(keyId)}`;
  return `${getKeyName(keyRef)} (${getKeyEmail(keyRef) ?? formatFingerprint(keyId)})`;
}

export function FileDetails({ file }: { file: FileEntry }) {
  const { location, capturedAt, signerKeyId } = file;
  const { signer, ownerKeyIds, recipients, unknownKeyIds } = useFileKeys(file);
  const { data: root } = useIndexQuery(['locationRoot', location], ({ database }) =>
    getDirectory(database, location),
  );
  const directoryNames = root ? getRelativeSegments(getParentPath(file.path), root.path) : [];
  const directoryPath = [LOCATION_NAMES[location], ...directoryNames].join(' / ');
  const recipientLines = [
    ...ownerKeyIds.map((keyId) => `${OWNER_NAME} (${formatFingerprint(keyId)})`),
    ...recipients.map((keyRef) => describeKey(keyRef.keyId, keyRef)),
    ...unknownKeyIds.map((keyId) => describeKey(keyId, null)),
  ];

  return (
    <View style={styles.rows}>
      <DetailRow label="File name" value={file.name} />
      <DetailRow label="Folder" value={file.trashedAt === null ? directoryPath : 'Trash'} />
      <DetailRow label="Size" value={formatByteSize(file.sizeBytes)} />
      <DetailRow label="Taken" value={capturedAt && formatDateTime(capturedAt)} />
      <DetailRow label="Modified" value={formatDateTime(file.modifiedAt)} />
      <DetailRow label="Format" value={describeFormat(file)} />
      <DetailRow label="Signed by" value={signerKeyId && describeKey(signerKeyId, signer)} />
      <DetailRow label="Who can open it" value={recipientLines.join('\n')} />
      <DetailRow label="SHA-256" value={file.sha256} isMonospace />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
  value: { flex: 2, minWidth: 0, lineHeight: TYPOGRAPHY.caption.lineHeight },
});
