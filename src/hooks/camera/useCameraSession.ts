import { useState } from 'react';

import { useIsHidden } from '@/contexts/HiddenContext';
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
  // A hidden preview must release the camera, which the lock screen may open.
  const isSuspended = useIsHidden();
  if (isSuspended && state.session) setState(INITIAL_STATE);

  return {
    ...state,
    isSuspended,
    previewProps: {
      isTorchEnabled,
      onReady: (session: CameraSession) => setState({ session, hasFailed: false }),
      onError: () => setState({ session: null, hasFailed: true }),
    },
    toggleTorch: () => setIsTorchEnabled(!isTorchEnabled),
    restartCamera: () => setState(INITIAL_STATE),
  };
}
