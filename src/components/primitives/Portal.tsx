import { useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useIsHidden } from '@/contexts/HiddenContext';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import { removeLayer, upsertLayer } from '@/store/overlayStore';

interface PortalProps {
  label: string;
  /** Called for the system Back action while this layer is the topmost. */
  onBack: () => void;
  children: ReactNode;
}

/**
 * Renders `children` in `OverlayHost`. They keep the caller's theme; every other context comes from
 * the host's ancestors.
 */
export function Portal({ label, onBack, children }: PortalProps) {
  const id = useId();
  const themeName = useTheme().name;
  const isHidden = useIsHidden();

  useEffect(() => {
    // TalkBack announces a new window, and a layer is not one.
    if (!isHidden) AccessibilityInfo.announceForAccessibility(label);
  }, [label, isHidden]);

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
