import FileX from 'lucide-react-native/icons/file-x';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import type { PressHandler } from '@/components/primitives/types';
import { SPACING } from '@/constants/layout';
import { usePdfPageLoader } from '@/hooks/viewer/usePdfPageLoader';
import type { PdfSource } from '@/services/viewer/PdfPageLoader';
import { getUserMessage, hasErrorCode } from '@/utils/errors';

import { OpenInOtherAppButton } from './OpenInOtherAppButton';
import { formatPageLabel, PageBar } from './PageBar';
import type { Paging } from './pagingActions';
import { PdfPage } from './PdfPage';
import { SwipeArea } from './SwipeArea';
import { ZoomPager } from './ZoomPager';

interface PdfViewProps {
  source: PdfSource;
  pageIndex: number;
  onMoveToIndex: (pageIndex: number) => void;
  /** Offered for a page that fails. */
  onOpenInOtherApp: PressHandler | undefined;
}

/** A swipe turns the page, because `ViewerCursor` gives a document no neighboring files. */
export function PdfView({ source, pageIndex, onMoveToIndex, onOpenInOtherApp }: PdfViewProps) {
  const { pageCount } = source;
  // The file can be replaced by a shorter one while it is open.
  const index = Math.min(pageIndex, pageCount - 1);
  const { loader, resultsByIndex } = usePdfPageLoader(source, index);
  const result = resultsByIndex.get(index);
  const label = formatPageLabel(index, pageCount);
  const paging: Paging = { label, itemName: 'page', index, itemCount: pageCount, onMoveToIndex };

  function renderFailure(error: unknown) {
    const isUnreadable = hasErrorCode(error, 'pdfUnreadable');
    const message = isUnreadable ? 'It is probably damaged.' : getUserMessage(error);
    return (
      <SwipeArea paging={paging}>
        <ScrollView aria-live="polite" contentContainerStyle={styles.failure}>
          <EmptyState icon={FileX} tone="warning" title="This page did not open" message={message}>
            {isUnreadable && <OpenInOtherAppButton onPress={onOpenInOtherApp} />}
            <Button
              label="Try again"
              variant={isUnreadable ? 'text' : 'primary'}
              onPress={() => loader.retryPage(index)}
            />
            {!isUnreadable && <OpenInOtherAppButton onPress={onOpenInOtherApp} variant="text" />}
          </EmptyState>
        </ScrollView>
      </SwipeArea>
    );
  }

  return (
    <>
      {result?.status === 'failed' ? (
        renderFailure(result.error)
      ) : (
        <ZoomPager
          paging={paging}
          isLoading={!result}
          renderPage={(itemIndex, layout) => (
            <PdfPage {...layout} result={resultsByIndex.get(itemIndex)} />
          )}
        />
      )}
      <View style={styles.pageBar}>{pageCount > 1 && <PageBar {...paging} />}</View>
    </>
  );
}

const styles = StyleSheet.create({
  failure: { flexGrow: 1 },
  pageBar: { minHeight: SPACING.md },
});
