import { useState } from 'react';

import type { CameraSession } from '@/types/imaging';

interface SessionState {
  /** Null until the preview is ready. */
  session: CameraSession | null;
  hasFailed: boolean;
}

const INITIAL_STATE: SessionState = { session: null, hasFailed: false };

export function useCameraSession() {
  const [state, setState] = useState(INITIAL_STATE);
  const [isTorchEnabled, setIsTorchEnabled] = useState(false);
  return {
    ...state,
    previewProps: {
      isTorchEnabled,
      onReady: (session: CameraSession) => setState({ session, hasFailed: false }),
      onError: () => setState({ session: null, hasFailed: true }),
    },
    toggleTorch: () => setIsTorchEnabled(!isTorchEnabled),
    restartCamera: () => setState(INITIAL_STATE),
  };
}
