import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Notice } from '@/components/primitives/Notice';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { SPACING } from '@/constants/layout';
import { LOCATION_NAMES } from '@/constants/locations';
import { useServices } from '@/contexts/ServicesContext';
import { useCaptureJobs } from '@/hooks/camera/useCaptureJobs';
import { useSetupStatus } from '@/hooks/useSetupStatus';
import { isSignatureMissing } from '@/services/capture/CaptureJobStore';
import type { CaptureJob } from '@/types/capture';
import { formatCount, formatList } from '@/utils/format';

interface FailedJobsNoticeProps {
  jobs: CaptureJob[];
  onRetried?: (jobs: CaptureJob[]) => Promise<void>;
}

interface CaptureNoticeProps extends Pick<FailedJobsNoticeProps, 'onRetried'> {
  style?: StyleProp<ViewStyle>;
}

function formatCauses(jobs: CaptureJob[]): string {
  return [...new Set(jobs.map(({ error }) => ERROR_MESSAGES[error ?? 'unexpected']))].join('\n');
}

function formatLocations(jobs: CaptureJob[]): string {
  return formatList([...new Set(jobs.map(({ location }) => LOCATION_NAMES[location]))]);
}

export function FailedJobsNotice({ jobs, onRetried }: FailedJobsNoticeProps) {
  const { captureJobStore, captureQueue } = useServices();
  const { isReady } = useSetupStatus();
  if (jobs.length === 0) return null;

  const keptJobs = jobs.filter(({ isFrameKept }) => isFrameKept);
  const retryAction = {
    label: 'Try again',
    onPress: () => captureQueue.resumeJobs(keptJobs, 1).then(() => onRetried?.(keptJobs)),
  };
  return (
    <Notice
      tone="error"
      title={
        keptJobs.length === jobs.length
          ? `${formatCount(jobs.length, 'photo is', 'photos are')} kept but not saved yet`
          : `${formatCount(jobs.length, 'photo was', 'photos were')} not saved`
      }
      message={formatCauses(jobs)}
      action={isReady && keptJobs.length > 0 ? retryAction : undefined}
      onDismiss={() => captureJobStore.removeJobs(jobs)}
    />
  );
}

/** Reports each photo that was not saved, or not saved as requested, until the user dismisses it. */
export function CaptureNotice({ style, onRetried }: CaptureNoticeProps) {
  const { captureJobStore, captureQueue } = useServices();
  const jobs = useCaptureJobs();
  const failedJobs = jobs.filter(({ state }) => state === 'failed');
  const writtenJobs = jobs.filter(({ state }) => state === 'written');
  if (failedJobs.length === 0 && writtenJobs.length === 0) return null;

  const unsignedJobs = writtenJobs.filter(isSignatureMissing);
  const skippedRecipientJobs = writtenJobs.filter((job) => job.hasSkippedRecipient);
  const redirectedJobs = writtenJobs.filter((job) => job.isRedirected);

  return (
    <View style={[styles.notices, style]}>
      <FailedJobsNotice jobs={failedJobs} onRetried={onRetried} />
      {unsignedJobs.length > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(unsignedJobs.length, 'photo')} saved unsigned`}
          message={formatCauses(unsignedJobs)}
          action={{ label: 'Sign', onPress: () => captureQueue.retrySigning(unsignedJobs) }}
          onDismiss={() => captureJobStore.updateJobs(unsignedJobs, { sign: false })}
        />
      )}
      {skippedRecipientJobs.length > 0 && (
        <Notice
          tone="warning"
          title={`A recipient cannot open ${formatCount(skippedRecipientJobs.length, 'saved photo')}`}
          message={ERROR_MESSAGES.recipientKeyUnusable}
          onDismiss={() =>
            captureJobStore.updateJobs(skippedRecipientJobs, { hasSkippedRecipient: false })
          }
        />
      )}
      {redirectedJobs.length > 0 && (
        <Notice
          title={`${formatCount(redirectedJobs.length, 'photo')} saved in ${formatLocations(redirectedJobs)}`}
          message="The folder you chose could not be found or used."
          onDismiss={() => captureJobStore.updateJobs(redirectedJobs, { isRedirected: false })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACING.sm } });
