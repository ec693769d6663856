import { useLocalSearchParams } from 'expo-router';

import { IndexScreen } from '@/components/files/directory/IndexScreen';

export default function DirectoryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <IndexScreen key={id} directoryId={id} />;
}
