import { useEffect, type ComponentType } from 'react';

import { ErrorState } from '@/components/primitives/ErrorState';
import { Screen } from '@/components/primitives/Screen';
import { ScreenHeader } from '@/components/primitives/ScreenHeader';
import { MediaTheme } from '@/components/shell/MediaTheme';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useViewerCursor } from '@/hooks/viewer/useViewerCursor';
import { useViewerParams } from '@/hooks/viewer/useViewerParams';

import type { PagingProps } from './pagingActions';

interface CursorScreenProps {
  /** Shown only if the index cannot be read. */
  title: string;
  Content: ComponentType<PagingProps>;
}

function CursorContent({ title, Content }: CursorScreenProps) {
  const { fileId, scope } = useViewerParams();
  const { cursorState, moveToIndex, reloadPosition } = useViewerCursor(fileId, scope);
  const closeScreen = useCloseScreen();
  const isEmpty = cursorState.status === 'empty';

  useEffect(() => {
    if (isEmpty) closeScreen();
  }, [isEmpty, closeScreen]);

  if (cursorState.status === 'ready') {
    return <Content position={cursorState.position} onMoveToIndex={moveToIndex} />;
  }
  if (cursorState.status !== 'failed') return <Screen />;
  return (
    <Screen header={<ScreenHeader title={title} onBack={closeScreen} />}>
      <ErrorState
        title="This file did not open"
        error={cursorState.error}
        onRetry={reloadPosition}
      />
    </Screen>
  );
}

/** Renders `Content` on black for the file that the route names, and closes when no file is left. */
export function CursorScreen(props: CursorScreenProps) {
  const { fileId } = useViewerParams();
  return (
    <MediaTheme>
      <CursorContent key={fileId} {...props} />
    </MediaTheme>
  );
}
