import { Redirect } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/primitives/Screen';
import { SPACING } from '@/constants/layout';
import { useContentLoader } from '@/hooks/viewer/useContentLoader';

import { DecryptionSpinner } from './DecryptionSpinner';
import { DocumentView } from './DocumentView';
import { OpenFailure } from './OpenFailure';
import { getPhotoPaging, type PagingProps } from './pagingActions';
import { PdfView } from './PdfView';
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
  // Held here, because `PdfView` unmounts in the background and on lock.
  const [pageIndex, setPageIndex] = useState(0);

  function renderBody() {
    if (result?.status === 'failed') {
      return (
        <SwipeArea paging={getPhotoPaging({ position, onMoveToIndex })}>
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
    if (file.kind !== 'document' && file.trashedAt === null) {
      const pathname = file.kind === 'note' ? '/note' : '/archive';
      return <Redirect href={{ pathname, params: { fileId: file.id } }} />;
    }
    if (content?.file.kind !== file.kind) return <DecryptionSpinner />;
    if (content.pageCount === 0) return <DocumentView file={file} content={content} />;
    return (
      <PdfView file={file} content={content} pageIndex={pageIndex} onMoveToIndex={setPageIndex} />
    );
  }

  return (
    <Screen
      isPadded={false}
      header={<ViewerHeader position={position} />}
      bottomBar={<ViewerActionBar file={file} result={result} />}
    >
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusCard: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.md },
});
