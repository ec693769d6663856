import FileX from 'lucide-react-native/icons/file-x';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { openFile } from '@/components/files/openFile';
import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { Screen } from '@/components/primitives/Screen';
import { ScreenHeader } from '@/components/primitives/ScreenHeader';
import { Skeleton } from '@/components/primitives/Skeleton';
import { OpenFailure } from '@/components/viewer/OpenFailure';
import { UnusableFileBar } from '@/components/viewer/UnusableFileBar';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/typography';
import { useNote } from '@/hooks/notes/useNote';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { isEditable } from '@/services/notes/loadNote';
import { getDisplayName } from '@/utils/attachmentNames';
import { getUserMessage, OperationCanceled } from '@/utils/errors';

import { NoteEditor } from './NoteEditor';
import { ReadOnlyNote } from './ReadOnlyNote';

function NoteSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Opening note" style={styles.skeleton}>
      <Skeleton height={SIZES.row} borderRadius={RADII.card} />
      <Skeleton height={TYPOGRAPHY.editor.fontSize} width="90%" />
      <Skeleton height={TYPOGRAPHY.editor.fontSize} width="60%" />
    </View>
  );
}

export function NoteScreen() {
  const closeScreen = useCloseScreen();
  const { note, error, indexedFile, reloadNote } = useNote();
  const file = note?.stored?.file;
  // Only decryption shows that a file named like a note has other content.
  const nonTextFile = file?.kind === 'note' ? undefined : file;

  useEffect(() => {
    if (!nonTextFile) return;
    closeScreen();
    openFile(nonTextFile);
  }, [nonTextFile, closeScreen]);

  if (note && !nonTextFile && isEditable(note)) return <NoteEditor initialNote={note} />;

  function renderContent() {
    if (note && !nonTextFile) return <ReadOnlyNote note={note} />;
    if (!error) return <NoteSkeleton />;
    if (indexedFile) return <OpenFailure file={indexedFile} error={error} onRetry={reloadNote} />;
    return (
      <EmptyState
        icon={FileX}
        tone="error"
        title="This note did not open"
        message={error instanceof OperationCanceled ? undefined : getUserMessage(error)}
      >
        <Button label="Try again" onPress={() => reloadNote()} />
      </EmptyState>
    );
  }

  const isUnusable = error !== null || file?.sigStatus === 'invalid';
  const subtitle = indexedFile ? getDisplayName(indexedFile.name) : undefined;
  return (
    <Screen
      isScrollable={note !== undefined}
      header={<ScreenHeader title="Note" subtitle={subtitle} onBack={closeScreen} />}
      bottomBar={indexedFile && isUnusable && <UnusableFileBar file={indexedFile} />}
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.lg } });
