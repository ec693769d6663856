import { useIsFocused } from 'expo-router';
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
  const isFocused = useIsFocused();
  // A mounted preview keeps the camera and the torch on, also below the lock or another screen.
  const isSuspended = useIsHidden() || !isFocused;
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
