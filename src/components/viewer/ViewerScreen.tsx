import { router, useFocusEffect } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback } from 'react';

import { EmptyState } from '@/components/primitives/EmptyState';
import { Screen } from '@/components/primitives/Screen';
import { ScreenHeader } from '@/components/primitives/ScreenHeader';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useViewerCursor } from '@/hooks/viewer/useViewerCursor';
import { useViewerParams } from '@/hooks/viewer/useViewerParams';
import type { FileScope } from '@/types/files';
import { getUserMessage } from '@/utils/errors';

import { FileViewer } from './FileViewer';

function ScopeViewer({ fileId, scope }: { fileId: string; scope: FileScope | undefined }) {
  const { cursorState, moveToIndex } = useViewerCursor(fileId, scope);
  const isEmpty = cursorState.status === 'empty';

  useFocusEffect(
    useCallback(() => {
      if (isEmpty) router.back();
    }, [isEmpty]),
  );

  if (cursorState.status === 'ready') {
    return <FileViewer position={cursorState.position} onMoveToIndex={moveToIndex} />;
  }
  if (cursorState.status !== 'failed') return <Screen />;
  return (
    <Screen header={<ScreenHeader title="Viewer" onBack={router.back} />}>
      <EmptyState
        icon={TriangleAlert}
        tone="error"
        title={getUserMessage(cursorState.error)}
        message="Go back and open the file again."
      />
    </Screen>
  );
}

export function ViewerScreen() {
  const { fileId, scope } = useViewerParams();
  return (
    <ThemeProvider preference="media">
      <ScopeViewer key={fileId} fileId={fileId} scope={scope} />
    </ThemeProvider>
  );
}
