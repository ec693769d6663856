import { useLocalSearchParams } from 'expo-router';

import { CameraScreen } from '@/components/camera/CameraScreen';
import { useCloseScreen } from '@/hooks/useCloseScreen';

export default function CameraRoute() {
  const { directoryId } = useLocalSearchParams();
  const closeScreen = useCloseScreen();
  return (
    <CameraScreen
      directoryId={typeof directoryId === 'string' ? directoryId : undefined}
      onClose={closeScreen}
    />
  );
}
