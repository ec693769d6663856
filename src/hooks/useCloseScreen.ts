import { useNavigation } from 'expo-router';
import { useCallback } from 'react';

/**
 * Returns a function that removes the calling screen from its stack. `router.back` removes the top
 * screen, which is another one after a double tap, and can be after async work.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return useCallback(
    () => navigation.dispatch(({ key }) => ({ type: 'GO_BACK', target: key })),
    [navigation],
  );
}
