import { ThemedStack } from '@/components/shell/ThemedStack';

export const unstable_settings = { anchor: 'search' };

export default function SearchLayout() {
  return <ThemedStack />;
}
