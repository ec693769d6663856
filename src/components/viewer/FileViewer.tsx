import { Redirect } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/primitives/Screen';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useContentLoader } from '@/hooks/viewer/useContentLoader';

import { DecryptionSpinner } from './DecryptionSpinner';
import { DocumentView } from './DocumentView';
import { OpenFailure } from './OpenFailure';
import { bindOpenInOtherApp } from './openInOtherAppAction';
import { getPhotoPaging, type PagingProps } from './pagingActions';
import { PdfView } from './PdfView';
import { PhotoPager } from './PhotoPager';
import { StatusCard } from './StatusCard';
import { SwipeArea } from './SwipeArea';
import { ViewerActionBar } from './ViewerActionBar';
import { ViewerHeader } from './ViewerHeader';

/** Opens the file at `position` and shows it as its content requires. */
export function FileViewer({ position, onMoveToIndex }: PagingProps) {
  const services = useServices();
  const { file } = position;
  const { loader, resultsByFileId } = useContentLoader(position);
  const result = resultsByFileId.get(file.id);
  const content = result?.status === 'loaded' ? result : null;
  // Held here, because `PdfView` unmounts in the background and on lock.
  const [pageIndex, setPageIndex] = useState(0);
  const statusCard = (
    <View style={styles.statusCard}>
      <StatusCard file={file} content={content} />
    </View>
  );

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
          {statusCard}
        </>
      );
    }
    if (file.kind !== 'document' && file.trashedAt === null) {
      const pathname = file.kind === 'note' ? '/note' : '/archive';
      return <Redirect href={{ pathname, params: { fileId: file.id } }} />;
    }
    if (content?.file.kind !== file.kind) return <DecryptionSpinner />;
    if (content.pageCount === 0) return <DocumentView file={file} content={content} />;
    // `content.file.path` is outdated after a rename.
    const path = content.plaintextPath ?? file.path;
    return (
      <>
        <PdfView
          source={{ ...content, path }}
          pageIndex={pageIndex}
          onMoveToIndex={setPageIndex}
          onOpenInOtherApp={bindOpenInOtherApp(services, file)}
        />
        {statusCard}
      </>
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
