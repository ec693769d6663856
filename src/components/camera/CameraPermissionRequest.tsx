import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';

import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import type { PressHandler } from '@/components/primitives/types';
import { useServices } from '@/contexts/ServicesContext';
import type { PermissionStatus } from '@/types/imaging';

interface CameraPermissionRequestProps {
  permission: Exclude<PermissionStatus, 'granted'>;
  onRequest: PressHandler;
}

const REASON = 'Sealfolio needs the camera to photograph your documents.';

const EXPLANATIONS = {
  undetermined: {
    icon: Camera,
    title: 'Allow the camera',
    message: `${REASON} Each photo is encrypted before other apps can reach it.`,
  },
  denied: { icon: CameraOff, tone: 'warning', title: 'Camera access is off', message: REASON },
  blocked: {
    icon: CameraOff,
    tone: 'warning',
    title: 'Camera access is off',
    message: `${REASON} In system settings, choose Permissions and allow Camera.`,
  },
} as const;

export function CameraPermissionRequest({ permission, onRequest }: CameraPermissionRequestProps) {
  const { device } = useServices();
  const isBlocked = permission === 'blocked';
  return (
    <EmptyState {...EXPLANATIONS[permission]}>
      {!isBlocked && <Button label="Allow camera" onPress={onRequest} />}
      {permission !== 'undetermined' && (
        <Button
          label="Open system settings"
          variant={isBlocked ? 'primary' : 'text'}
          onPress={() => device.openAppSettings()}
        />
      )}
    </EmptyState>
  );
}
