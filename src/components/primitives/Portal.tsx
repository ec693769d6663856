import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import { removeLayer, upsertLayer } from '@/store/overlayStore';

interface PortalProps {
  /** Called for the system Back action while this layer is the topmost. */
  onBack: () => void;
  children: ReactNode;
}

/**
 * Renders `children` in `OverlayHost`. They keep the caller's theme; every other context comes from
 * the host's ancestors.
 */
export function Portal({ onBack, children }: PortalProps) {
  const id = useId();
  const themeName = useTheme().name;

  useLayoutEffect(() => {
    // A field below the layer must not keep receiving key presses.
    Keyboard.dismiss();
    return () => removeLayer(id);
  }, [id]);

  useLayoutEffect(() => {
    const content = <ThemeProvider preference={themeName}>{children}</ThemeProvider>;
    upsertLayer({ id, content, onBack });
  }, [id, themeName, children, onBack]);

  return null;
}
