import { FlashList } from '@shopify/flash-list';
import FileArchive from 'lucide-react-native/icons/file-archive';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/primitives/Card';
import { EmptyState } from '@/components/primitives/EmptyState';
import { Notice } from '@/components/primitives/Notice';
import { RowGroup } from '@/components/primitives/RowGroup';
import { SectionHeader } from '@/components/primitives/SectionHeader';
import { SignatureRow } from '@/components/viewer/SignatureRow';
import { SPACING } from '@/constants/layout';
import type { ArchiveEntry } from '@/services/archive/openArchive';
import type { FileEntry } from '@/types/files';

import { ArchiveEntryRow } from './ArchiveEntryRow';

const PLAINTEXT_NOTICE = {
  tone: 'warning',
  message: 'This ZIP may hold files that are not encrypted. Unzipping encrypts them.',
} as const;

const CIPHERTEXT_NOTICE = {
  tone: 'info',
  message: 'Encrypted files stay encrypted inside this ZIP. Their names are not encrypted.',
} as const;

function ArchiveStatus({ file }: { file: FileEntry }) {
  return (
    <>
      {(file.encrypted || file.sigStatus !== 'none') && (
        <RowGroup style={styles.row}>
          <SignatureRow file={file} />
        </RowGroup>
      )}
      {!file.encrypted && (
        <Notice {...(file.containsPlaintext ? PLAINTEXT_NOTICE : CIPHERTEXT_NOTICE)} />
      )}
      <SectionHeader title="Contents" />
    </>
  );
}

export function ArchiveContents({ file, entries }: { file: FileEntry; entries: ArchiveEntry[] }) {
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={FileArchive}
        title="This ZIP is empty"
        message="There is nothing to unzip."
      />
    );
  }
  return (
    <FlashList
      data={entries}
      keyExtractor={({ index }) => String(index)}
      renderItem={({ item }) => (
        <Card isPadded={false} style={styles.row}>
          <ArchiveEntryRow entry={item} />
        </Card>
      )}
      ListHeaderComponent={<ArchiveStatus file={file} />}
    />
  );
}

const styles = StyleSheet.create({ row: { marginBottom: SPACING.sm } });
