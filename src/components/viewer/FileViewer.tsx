import { Redirect } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/primitives/Screen';
import { Spinner } from '@/components/primitives/Spinner';
import { SPACING } from '@/constants/layout';
import { useContentLoader } from '@/hooks/viewer/useContentLoader';

import { DocumentView } from './DocumentView';
import { OpenFailure } from './OpenFailure';
import type { PagingProps } from './pagingActions';
import { PhotoPager } from './PhotoPager';
import { StatusCard } from './StatusCard';
import { SwipeArea } from './SwipeArea';
import { ViewerActionBar } from './ViewerActionBar';
import { ViewerHeader } from './ViewerHeader';

/** Opens the file at `position` and shows it as its content requires. */
export function FileViewer({ position, onMoveToIndex }: PagingProps) {
  const { file } = position;
  const { loader, resultsByFileId } = useContentLoader(position);
  const result = resultsByFileId.get(file.id);
  const content = result?.status === 'loaded' ? result : null;
  const hasDecryptedPhoto = file.encrypted && Boolean(content?.plaintextPath);

  function renderBody() {
    if (result?.status === 'failed') {
      return (
        <SwipeArea position={position} onMoveToIndex={onMoveToIndex}>
          <OpenFailure
            file={file}
            error={result.error}
            onRetry={(options) => loader.retryCurrentFile(options)}
          />
        </SwipeArea>
      );
    }
    if (file.kind === 'photo') {
      return (
        <>
          <PhotoPager
            position={position}
            resultsByFileId={resultsByFileId}
            onMoveToIndex={onMoveToIndex}
            onDecodeFailure={(failedContent) => loader.reportDecodeFailure(failedContent)}
          />
          <View style={styles.statusCard}>
            <StatusCard file={file} content={content} />
          </View>
        </>
      );
    }
    if (file.kind !== 'document') {
      const pathname = file.kind === 'note' ? '/note' : '/archive';
      return <Redirect href={{ pathname, params: { fileId: file.id } }} />;
    }
    if (content?.file.kind === 'document') return <DocumentView file={file} content={content} />;
    return (
      <View style={styles.centered}>
        <Spinner size="xxl" label="Decrypting" />
      </View>
    );
  }

  return (
    <Screen
      isPadded={false}
      header={<ViewerHeader position={position} hasDecryptedPhoto={hasDecryptedPhoto} />}
      bottomBar={<ViewerActionBar file={file} hasFailed={result?.status === 'failed'} />}
    >
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusCard: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.md },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
