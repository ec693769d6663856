import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface OverlayLayer {
  id: string;
  content: ReactNode;
  onBack: () => void;
}

export interface OverlayOptions {
  /** The overlay reports progress or an outcome, so it stays open over Setup check. */
  isPersistent?: boolean;
}

interface OverlayRequest extends OverlayOptions {
  id: number;
  element: ReactNode;
  /** Closes the overlay with the result null. */
  cancelRequest: () => void;
}

interface OverlayState {
  /** Elements that `showOverlay` mounted. Each one adds its own layer through `Portal`. */
  requests: OverlayRequest[];
  /** Open sheets and dialogs, in opening order. */
  layers: OverlayLayer[];
  /** A count, because the next screen can gain focus before the previous one loses it. */
  mediaScreenCount: number;
}

export const useOverlayStore = create<OverlayState>(() => ({
  requests: [],
  layers: [],
  mediaScreenCount: 0,
}));

let nextRequestId = 0;

/** Mounts the `Sheet` or `Dialog` that `renderOverlay` returns, until it calls `close`. */
export function showOverlay<Result>(
  renderOverlay: (close: (result: Result | null) => void) => ReactNode,
  { isPersistent }: OverlayOptions = {},
): Promise<Result | null> {
  const id = nextRequestId++;
  return new Promise((resolve) => {
    function closeOverlay(result: Result | null) {
      useOverlayStore.setState(({ requests }) => ({
        requests: requests.filter((request) => request.id !== id),
      }));
      resolve(result);
    }

    const element = renderOverlay(closeOverlay);
    const request = { id, element, isPersistent, cancelRequest: () => closeOverlay(null) };
    useOverlayStore.setState(({ requests }) => ({ requests: [...requests, request] }));
  });
}

export function cancelOverlays(): void {
  useOverlayStore.getState().requests.forEach((request) => request.cancelRequest());
}

/** Gives overlays and the window the `media` theme until the returned function is called. */
export function registerMediaScreen(): () => void {
  const changeCount = (delta: number) =>
    useOverlayStore.setState((state) => ({ mediaScreenCount: state.mediaScreenCount + delta }));
  changeCount(1);
  return () => changeCount(-1);
}

/** Appends `layer`, or updates it at its current index. */
export function upsertLayer(layer: OverlayLayer): void {
  useOverlayStore.setState(({ layers }) => ({
    layers: layers.some(({ id }) => id === layer.id)
      ? layers.map((existing) => (existing.id === layer.id ? layer : existing))
      : [...layers, layer],
  }));
}

export function removeLayer(id: string): void {
  useOverlayStore.setState(({ layers }) => ({ layers: layers.filter((layer) => layer.id !== id) }));
}
