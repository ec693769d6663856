import { Fragment, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useOverlayStore, type OverlayLayer } from '@/store/overlayStore';
import { useToastStore } from '@/store/toastStore';

import { ToastStack } from './ToastStack';

interface OverlayHostProps {
  areStatusToastsEnabled?: boolean;
  children: ReactNode;
}

/**
 * Draws sheets, dialogs and toasts above `children`. React Native's `Modal` is a separate window,
 * which neither the app lock nor a toast could cover.
 */
export function OverlayHost({ areStatusToastsEnabled = true, children }: OverlayHostProps) {
  const { requests, layers, mediaScreenCount } = useOverlayStore();
  const themeName = useTheme().name;
  const activeLayer = layers.at(-1);

  useLayoutEffect(() => {
    useToastStore.setState({ areStatusToastsEnabled });
  }, [areStatusToastsEnabled]);

  return (
    <View style={styles.container}>
      <View collapsable={false} aria-hidden={activeLayer !== undefined} style={styles.container}>
        {children}
      </View>
      <ThemeProvider preference={mediaScreenCount > 0 ? 'media' : themeName}>
        {requests.map(({ id, element }) => (
          <Fragment key={id}>{element}</Fragment>
        ))}
        {layers.map((layer) => (
          <Layer key={layer.id} layer={layer} isActive={layer === activeLayer} />
        ))}
      </ThemeProvider>
      <ToastStack />
    </View>
  );
}

interface LayerProps {
  layer: OverlayLayer;
  isActive: boolean;
}

function Layer({ layer, isActive }: LayerProps) {
  useBackHandler(layer.onBack, isActive);
  return (
    <View collapsable={false} aria-hidden={!isActive} style={StyleSheet.absoluteFill}>
      {layer.content}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
