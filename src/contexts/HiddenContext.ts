import { createContext, useContext } from 'react';

export const HiddenContext = createContext(false);

/** True for a component that stays mounted below the lock screen. */
export function useIsHidden(): boolean {
  return useContext(HiddenContext);
}
