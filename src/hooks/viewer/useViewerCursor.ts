import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { ViewerCursor } from '@/services/viewer/ViewerCursor';
import type { FileScope } from '@/types/files';

/** `fileId` and `scope` are read once. `moveToIndex` keeps its identity. */
export function useViewerCursor(fileId: string, scope: FileScope | undefined) {
  const { database, settingsStore } = useServices();
  const [{ cursor, moveToIndex }] = useState(() => {
    const { sort } = settingsStore.getSettings();
    const cursor = new ViewerCursor(database, { fileId, scope, sort });
    return { cursor, moveToIndex: (index: number) => void cursor.updatePosition(index) };
  });
  useEffect(() => cursor.subscribeToChanges(), [cursor]);
  const reloadPosition = () => cursor.updatePosition();
  return { cursorState: useStore(cursor.state), moveToIndex, reloadPosition };
}
