import { createContext, memo, useContext, type ReactNode, type Ref } from 'react';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { SPACING } from '@/constants/layout';

const MAX_SCALE = 4;

interface GalleryOptions {
  galleryRef: Ref<GalleryRefType>;
  pageCount: number;
  initialIndex: number;
  onIndexChange: (galleryIndex: number) => void;
  onZoomChange: (isZoomed: boolean) => void;
}

type PageRenderer = (galleryIndex: number) => ReactNode;

const PageRendererContext = createContext<PageRenderer>(() => null);

function GalleryPage({ index }: { index: number }) {
  return useContext(PageRendererContext)(index);
}

const MemoizedGallery = memo(function MemoizedGallery({
  galleryRef,
  pageCount,
  initialIndex,
  onIndexChange,
  onZoomChange,
}: GalleryOptions) {
  return (
    <Gallery
      ref={galleryRef}
      data={Array.from({ length: pageCount })}
      initialIndex={initialIndex}
      renderItem={(_item, index) => <GalleryPage index={index} />}
      windowSize={3}
      gap={SPACING.lg}
      maxScale={MAX_SCALE}
      tapOnEdgeToItem={false}
      onIndexChange={onIndexChange}
      onZoomBegin={() => onZoomChange(true)}
      onZoomEnd={() => onZoomChange(false)}
    />
  );
});

/**
 * `Gallery` resets its zoom and scroll offset whenever it renders. Here the pages update through
 * context, so a finished prefetch does not interrupt a gesture. All other props must be stable.
 */
export function StableGallery({
  renderPage,
  ...options
}: GalleryOptions & { renderPage: PageRenderer }) {
  return (
    <PageRendererContext value={renderPage}>
      <MemoizedGallery {...options} />
    </PageRendererContext>
  );
}
