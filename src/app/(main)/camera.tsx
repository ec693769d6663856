import { router, useLocalSearchParams } from 'expo-router';

import { CameraScreen } from '@/components/camera/CameraScreen';

export default function CameraRoute() {
  const { directoryId } = useLocalSearchParams();
  return (
    <CameraScreen
      directoryId={typeof directoryId === 'string' ? directoryId : undefined}
      onClose={() => router.back()}
    />
  );
}
