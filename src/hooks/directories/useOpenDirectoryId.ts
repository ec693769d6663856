import { usePathname } from 'expo-router';

import { useCurrentLocation } from '@/hooks/locations/useCurrentLocation';

const DIRECTORY_PATHNAME = /^\/directory\/(.+)$/;

/** Returns the directory that the focused screen lists, or else the root of the current location. */
export function useOpenDirectoryId(): string {
  const location = useCurrentLocation();
  // Not from the global parameters, which can keep `id` after its screen has closed.
  return DIRECTORY_PATHNAME.exec(usePathname())?.[1] ?? location;
}
