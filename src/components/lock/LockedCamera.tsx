import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { FailedJobsNotice } from '@/components/camera/CaptureNotice';
import { CaptureView } from '@/components/camera/CaptureView';
import { Chip } from '@/components/primitives/Chip';
import { Notice } from '@/components/primitives/Notice';
import { Text } from '@/components/primitives/Text';
import { SIZES, SPACING } from '@/constants/layout';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useCapture } from '@/hooks/camera/useCapture';
import { useCaptureJobs } from '@/hooks/camera/useCaptureJobs';
import { useCurrentLocation } from '@/hooks/locations/useCurrentLocation';
import { useSetupStatus } from '@/hooks/useSetupStatus';
import { registerMediaScreen } from '@/store/overlayStore';
import { getUserMessage } from '@/utils/errors';
import { formatCount } from '@/utils/format';

/** Toasts are hidden while the app is locked, so it reports its own outcomes as notices. */
export function LockedCamera({ onClose }: { onClose: () => void }) {
  const capture = useCapture({ hasToasts: false });
  const { connectionStatus, isReady } = useSetupStatus();
  const location = useCurrentLocation();
  const target = { directory: { id: location, location }, recipientKeyIds: [], sign: false };
  const failedJobs = useCaptureJobs().filter(
    (job) => job.state === 'failed' && capture.isOwnJob(job),
  );
  const savedPhotoNoun = failedJobs.length > 0 ? 'other photo' : 'photo';
  useEffect(() => registerMediaScreen(), []);

  return (
    <ThemeProvider preference="media">
      <CaptureView
        capture={capture}
        target={isReady ? target : null}
        canChangeSettings={false}
        onClose={onClose}
        recipientControl={
          <View aria-live="polite" style={styles.status}>
            {capture.files.length > 0 ? (
              <Chip
                tone="success"
                icon={Lock}
                label={`${formatCount(capture.files.length, savedPhotoNoun)} encrypted`}
              />
            ) : (
              <Text variant="caption" tone="muted" align="center">
                Only you can open these photos. They are not signed.
              </Text>
            )}
          </View>
        }
        notices={
          <>
            {!isReady && connectionStatus !== 'checking' && (
              <Notice
                tone="error"
                title="Photos cannot be encrypted"
                message="Unlock Sealfolio to reconnect your key manager."
              />
            )}
            {capture.error !== null && (
              <Notice tone="error" message={getUserMessage(capture.error)} />
            )}
            <FailedJobsNotice jobs={failedJobs} onRetried={capture.addRetriedFiles} />
          </>
        }
      />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  status: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.xs,
  },
});
