import { useLocalSearchParams } from 'expo-router';

import { ArchiveScreen } from '@/components/archive/ArchiveScreen';

export default function ArchiveRoute() {
  const { fileId = '' } = useLocalSearchParams<{ fileId?: string }>();
  return <ArchiveScreen key={fileId} fileId={fileId} />;
}
