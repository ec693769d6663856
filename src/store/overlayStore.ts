import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface OverlayLayer {
  id: string;
  content: ReactNode;
  onBack: () => void;
}

interface OverlayState {
  /** Elements that `showOverlay` mounted. Each one adds its own layer through `Portal`. */
  requests: { id: number; element: ReactNode }[];
  /** Open sheets and dialogs, in opening order. */
  layers: OverlayLayer[];
}

export const useOverlayStore = create<OverlayState>(() => ({ requests: [], layers: [] }));

let nextRequestId = 0;

/** Mounts the `Sheet` or `Dialog` that `renderOverlay` returns, until it calls `close`. */
export function showOverlay<Result>(
  renderOverlay: (close: (result: Result | null) => void) => ReactNode,
): Promise<Result | null> {
  const id = nextRequestId++;
  return new Promise((resolve) => {
    const element = renderOverlay((result) => {
      useOverlayStore.setState(({ requests }) => ({
        requests: requests.filter((request) => request.id !== id),
      }));
      resolve(result);
    });
    useOverlayStore.setState(({ requests }) => ({ requests: [...requests, { id, element }] }));
  });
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
