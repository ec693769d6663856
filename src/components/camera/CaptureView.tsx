import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { Screen } from '@/components/primitives/Screen';
import { ScreenHeader } from '@/components/primitives/ScreenHeader';
import { SPACING } from '@/constants/layout';
import { useCameraPermission } from '@/hooks/camera/useCameraPermission';
import { useCameraSession } from '@/hooks/camera/useCameraSession';
import type { CaptureController } from '@/hooks/camera/useCapture';
import { useIsOwnerKeyUnusable } from '@/hooks/camera/useUnusableKeys';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useExclusiveHandler } from '@/hooks/useExclusiveHandler';
import type { CaptureTarget } from '@/services/capture/createCaptureJob';

import { BurstCountButton } from './BurstCountButton';
import { CameraHeader } from './CameraHeader';
import { SIDE_CONTROL_SIZE } from './cameraLayout';
import { CameraPermissionRequest } from './CameraPermissionRequest';
import { CaptureStatus } from './CaptureStatus';
import { OwnerKeyNotice } from './KeyNotices';
import { ShutterButton } from './ShutterButton';
import { Viewfinder } from './Viewfinder';

interface CaptureViewProps {
  capture: CaptureController;
  /** Null disables the shutter. */
  target: CaptureTarget | null;
  onClose: () => void;
  /** False omits the aspect ratio and burst controls, and the action that opens OpenKeychain. */
  canChangeSettings?: boolean;
  directoryControl?: ReactNode;
  recipientControl?: ReactNode;
  lastPhotoControl?: ReactNode;
  idleControl?: ReactNode;
  notices?: ReactNode;
}

/** In a shorter window the controls give up their spacing to the preview. */
const MIN_TALL_WINDOW_HEIGHT = 840;

/**
 * The preview and the shutter, for the `media` theme. It shows no directory, recipient or photo
 * except through the controls that it is given.
 */
export function CaptureView({
  capture,
  target,
  onClose,
  canChangeSettings = true,
  ...slots
}: CaptureViewProps) {
  const { permission, requestPermission } = useCameraPermission();
  const { session, hasFailed, isSuspended, previewProps, toggleTorch, restartCamera } =
    useCameraSession();
  const isOwnerKeyUnusable = useIsOwnerKeyUnusable();
  const isWindowTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const isCapturing = capture.burst !== null;

  // Unmounting the preview would drop the frame that the camera is still taking.
  const closeCamera = useExclusiveHandler(() => capture.stopBurst().then(onClose));
  useBackHandler(closeCamera, isCapturing);

  function pressShutter() {
    if (session && target) capture.startBurst(session, target);
  }

  if (hasFailed || (permission && permission !== 'granted')) {
    return (
      <Screen
        isScrollable
        header={<ScreenHeader title="Camera" closeLabel="Close camera" onClose={onClose} />}
      >
        {permission && permission !== 'granted' ? (
          <CameraPermissionRequest permission={permission} onRequest={requestPermission} />
        ) : (
          <EmptyState
            icon={CameraOff}
            tone="error"
            title="The camera could not start"
            message="Another app may be using it. Close that app and try again."
          >
            <Button label="Try again" onPress={restartCamera} />
          </EmptyState>
        )}
      </Screen>
    );
  }

  return (
    <Screen isPadded={false}>
      <CameraHeader
        onClose={closeCamera}
        isTorchEnabled={previewProps.isTorchEnabled}
        onToggleTorch={toggleTorch}
        hasRatioButton={canChangeSettings}
        isRatioDisabled={isCapturing}
      >
        {slots.directoryControl}
      </CameraHeader>
      <View style={styles.previewArea}>
        {permission && !isSuspended && (
          <Viewfinder {...previewProps} startedFrameCount={capture.startedFrameCount} />
        )}
        <CaptureStatus burst={capture.burst} idleControl={slots.idleControl}>
          {isOwnerKeyUnusable && <OwnerKeyNotice hasAction={canChangeSettings} />}
          {slots.notices}
        </CaptureStatus>
      </View>
      <View style={isWindowTall && styles.tallRecipients}>{slots.recipientControl}</View>
      <View style={[styles.controls, isWindowTall && styles.tallControls]}>
        <View style={styles.sideControl}>{slots.lastPhotoControl}</View>
        <ShutterButton
          burst={capture.burst}
          isDisabled={!session || !target || isOwnerKeyUnusable}
          onPress={pressShutter}
        />
        <View style={styles.sideControl}>
          {canChangeSettings && <BurstCountButton isDisabled={capture.retakeFileId !== null} />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  previewArea: { flex: 1 },
  tallRecipients: { paddingTop: SPACING.md },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xxl + SPACING.xs,
    paddingTop: SPACING.sm,
  },
  tallControls: { paddingTop: SPACING.xxl + SPACING.sm, paddingBottom: SPACING.xxl },
  sideControl: { width: SIDE_CONTROL_SIZE },
});
