import { Image, type ImageProps } from 'expo-image';

interface PrivateImageProps extends Omit<ImageProps, 'source' | 'cachePolicy'> {
  uri: string;
}

/** Disables the caches of expo-image, which would keep a copy of a decrypted photo. */
export function PrivateImage({ uri, ...props }: PrivateImageProps) {
  return <Image {...props} source={{ uri }} cachePolicy="none" />;
}
