import type { StoreApi } from 'zustand/vanilla';

/** Resolves as soon as the state of `store` satisfies `predicate`. It uses no timer. */
export function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    const checkState = () => {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}
