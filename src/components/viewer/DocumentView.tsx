import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { ScrollView, StyleSheet } from 'react-native';

import { openFile } from '@/components/files/openFile';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { EmptyState } from '@/components/primitives/EmptyState';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useIndexQuery } from '@/hooks/useIndexQuery';
import { findSignedFile } from '@/services/files/attachments';
import { importPublicKey } from '@/services/keys/importPublicKey';
import { withFileContent } from '@/services/verification/fileContent';
import { REOPEN_OPTIONS, type ViewerContent } from '@/services/viewer/viewerContent';
import type { FileEntry } from '@/types/files';
import { isSignatureName } from '@/utils/attachmentNames';

import { describePdfFailure } from './failureDescription';
import { FileDetails } from './FileDetails';
import { bindOpenInOtherApp } from './openInOtherAppAction';
import { OpenInOtherAppButton } from './OpenInOtherAppButton';
import { StatusCard } from './StatusCard';

interface DocumentProps {
  file: FileEntry;
  content: ViewerContent;
}

function PublicKeySummary({ file }: DocumentProps) {
  const services = useServices();
  const importKey = () =>
    withFileContent(
      services,
      file.id,
      ({ contentPath }) => importPublicKey(services, contentPath),
      REOPEN_OPTIONS,
    );
  return (
    <EmptyState
      icon={KeyRound}
      title="Public key"
      message="Add it to OpenKeychain to encrypt files for this person and to check their signatures."
    >
      <Button label="Add to OpenKeychain" onPress={importKey} />
    </EmptyState>
  );
}

function SignatureSummary({ file }: DocumentProps) {
  const { data: signedFile } = useIndexQuery(
    ['signedFile', file.directoryId, file.name],
    (services) => findSignedFile(services, file),
  );
  const unattachedMessage = isSignatureName(file.name)
    ? 'The file that it covers is not in this folder. Copy that file in, with the same name but without “.sig”.'
    : 'No file in this folder is checked with it. Use Copy in on it and its file together.';
  const message =
    signedFile === null
      ? unattachedMessage
      : signedFile &&
        `It covers “${signedFile.name}” and is checked each time that file is opened.`;
  return (
    <EmptyState icon={PenLine} title="Signature file" message={message}>
      {signedFile && <Button label="Open the signed file" onPress={() => openFile(signedFile)} />}
    </EmptyState>
  );
}

function describeDocument({ contentType, openPgpType, pdfError }: ViewerContent) {
  if (pdfError) return describePdfFailure(pdfError);
  const typeName = contentType.extension.slice(1).toUpperCase();
  const documentTitle = typeName ? `${typeName} document` : 'Document';
  const isNested = openPgpType === 'encrypted' || openPgpType === 'unencrypted';
  const title = isNested ? 'OpenPGP message inside this file' : documentTitle;
  return { title, message: 'You need another app to read it.' };
}

function DocumentSummary({ file, content }: DocumentProps) {
  const services = useServices();
  const description = describeDocument(content);
  if (file.sigStatus === 'invalid') {
    const message = 'It failed its check, so Sealfolio does not hand it to another app.';
    return <EmptyState icon={FileText} tone="error" title={description.title} message={message} />;
  }
  return (
    <EmptyState icon={FileText} {...description}>
      <OpenInOtherAppButton onPress={bindOpenInOtherApp(services, file)} />
    </EmptyState>
  );
}

function ContentSummary(props: DocumentProps) {
  if (props.file.trashedAt !== null) {
    return <EmptyState icon={Trash2} title="In Trash" message="Restore this file to open it." />;
  }
  const { openPgpType } = props.content;
  if (openPgpType === 'publicKey') return <PublicKeySummary {...props} />;
  if (openPgpType === 'detachedSignature') return <SignatureSummary {...props} />;
  return <DocumentSummary {...props} />;
}

/** Shows a file whose content the app does not display itself. */
export function DocumentView({ file, content }: DocumentProps) {
  // A bare public key or signature has neither a signer nor recipients.
  const hasStatus = file.encrypted || file.containsPlaintext || file.sigStatus !== 'none';
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ContentSummary file={file} content={content} />
      {(hasStatus || file.hasNote) && <StatusCard file={file} content={content} />}
      <Card>
        <FileDetails file={file} />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.screen },
});
