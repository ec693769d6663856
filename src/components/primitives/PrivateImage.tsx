import { Image, type ImageProps } from 'expo-image';

import { useIsHidden } from '@/contexts/HiddenContext';

interface PrivateImageProps extends Omit<ImageProps, 'source' | 'cachePolicy'> {
  uri: string;
}

/** Disables the caches of expo-image, which would keep a copy of a decrypted photo. */
export function PrivateImage({ uri, ...props }: PrivateImageProps) {
  // Unmounting releases the decoded bitmap.
  if (useIsHidden()) return null;
  return <Image {...props} source={{ uri }} cachePolicy="none" />;
}
