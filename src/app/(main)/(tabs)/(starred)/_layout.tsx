import { ThemedStack } from '@/components/shell/ThemedStack';

export const unstable_settings = { anchor: 'favorites' };

export default function FavoritesLayout() {
  return <ThemedStack />;
}
