import { ThemedStack } from '@/components/shell/ThemedStack';

// Keeps the root of the location below a directory that is opened directly.
export const unstable_settings = { anchor: 'index' };

export default function HomeLayout() {
  return <ThemedStack />;
}
