import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Spinner } from '@/components/primitives/Spinner';
import { Text } from '@/components/primitives/Text';
import { RADII, ROW_PADDING, SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useCaptureJobs } from '@/hooks/camera/useCaptureJobs';
import { isAwaitingEncryption } from '@/services/capture/CaptureJobStore';
import type { BurstProgress } from '@/store/cameraStore';
import type { CaptureJob } from '@/types/capture';
import { formatCount } from '@/utils/format';

interface CaptureStatusProps {
  burst: BurstProgress | null;
  /** Replaces the progress chip once no job is running or has an outcome to report. */
  idleControl?: ReactNode;
  /** Notices. */
  children: ReactNode;
}

function getProgressLabel(jobs: CaptureJob[]): string | null {
  const encryptingCount = jobs.filter(isAwaitingEncryption).length;
  if (encryptingCount > 0) return `Encrypting ${formatCount(encryptingCount, 'photo')}`;
  const signingCount = jobs.filter(({ state }) => state === 'signing').length;
  return signingCount > 0 ? `Signing ${formatCount(signingCount, 'photo')}` : null;
}

/** Drawn over the preview, so that a notice never changes the framing. */
export function CaptureStatus({ burst, idleControl, children }: CaptureStatusProps) {
  const styles = useStyles();
  const jobs = useCaptureJobs();
  const progressLabel = getProgressLabel(jobs);

  return (
    <View aria-live="polite" style={styles.overlay}>
      {burst && burst.frameCount > 1 && burst.frameNumber > 0 && (
        <View style={styles.chip}>
          <Text variant="button">{`${burst.frameNumber} of ${burst.frameCount}`}</Text>
        </View>
      )}
      <ScrollView contentContainerStyle={styles.notices}>{children}</ScrollView>
      {progressLabel ? (
        <View style={styles.chip}>
          <Spinner size="xs" />
          <Text variant="label">{progressLabel}</Text>
        </View>
      ) : (
        !burst && jobs.length === 0 && idleControl
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, gap: SPACING.sm, padding: SPACING.md },
  notices: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.chip,
    paddingHorizontal: ROW_PADDING.horizontal,
    borderRadius: RADII.full,
    backgroundColor: colors.imageOverlay,
  },
}));
