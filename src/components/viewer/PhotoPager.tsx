import type { LoadResult } from '@/services/viewer/ContentLoader';
import type { ViewerContent } from '@/services/viewer/viewerContent';
import { getFileAtIndex } from '@/services/viewer/ViewerCursor';

import { getPhotoPaging, type PagingProps } from './pagingActions';
import { PhotoPage } from './PhotoPage';
import { ZoomPager, type PageLayout } from './ZoomPager';

interface PhotoPagerProps extends PagingProps {
  resultsByFileId: ReadonlyMap<string, LoadResult>;
  onDecodeFailure: (content: ViewerContent) => void;
}

export function PhotoPager({
  position,
  resultsByFileId,
  onMoveToIndex,
  onDecodeFailure,
}: PhotoPagerProps) {
  function renderPage(index: number, layout: PageLayout) {
    const file = getFileAtIndex(position, index);
    if (!file) return null;
    return (
      <PhotoPage
        key={file.id}
        {...layout}
        file={file}
        result={resultsByFileId.get(file.id)}
        onDecodeFailure={onDecodeFailure}
      />
    );
  }

  return (
    <ZoomPager
      paging={getPhotoPaging({ position, onMoveToIndex })}
      isLoading={!resultsByFileId.has(position.file.id)}
      renderPage={renderPage}
    />
  );
}
