import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CaptureNotice } from '@/components/camera/CaptureNotice';
import { Screen } from '@/components/primitives/Screen';
import { Text } from '@/components/primitives/Text';
import { SPACING } from '@/constants/layout';
import { useOverlayCancellation } from '@/hooks/setup/useOverlayCancellation';
import { useSetupActions } from '@/hooks/setup/useSetupActions';
import { useSetting } from '@/hooks/useSetting';
import { useSetupStatus } from '@/hooks/useSetupStatus';
import { getSetupStep, type SetupStep } from '@/services/setup/setupStep';

import { SetupChecklist } from './SetupChecklist';
import { SetupFooter } from './SetupFooter';
import { SetupHeader } from './SetupHeader';
import { SetupSummary } from './SetupSummary';

/** Below this window height, the large headline would push the three items out of view. */
const COMPACT_HEIGHT = 760;

function getIntroduction(step: SetupStep, isRecovery: boolean) {
  if (step === 'backUpKey') {
    return {
      headline: 'Back up your key.',
      message: 'Only your key opens your photos. If you lose it, nobody can bring them back.',
    };
  }
  if (!isRecovery) {
    return {
      headline: 'Photos that only\nyour key can open.',
      message:
        'Sealfolio encrypts each photo as you take it. Your keys stay in OpenKeychain, and nothing goes online.',
    };
  }
  if (step === 'chooseKey') {
    return {
      headline: 'Your key is missing.',
      message:
        'Your saved files are still here. To open them, restore your key from its backup in OpenKeychain. Another key opens only new files.',
    };
  }
  return {
    headline: 'Reconnect to OpenKeychain.',
    message:
      'Your saved files are still here, encrypted. Sealfolio needs OpenKeychain and your key to open them.',
  };
}

export function SetupScreen() {
  const status = useSetupStatus();
  const [isRecovery] = useSetting('hasFinishedSetup');
  const step = getSetupStep(status);
  const actions = useSetupActions(step);
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const { headline, message } = getIntroduction(step, isRecovery);
  useOverlayCancellation(!status.isReady);

  // The guard is replacing this screen, and the closing step must not flash during the transition.
  if (status.isReady) return <Screen />;

  return (
    <Screen
      isScrollable
      footer={<SetupFooter step={step} isRecovery={isRecovery} actions={actions} />}
      contentStyle={[styles.content, isCompact && styles.compactContent]}
    >
      <SetupHeader step={step} />
      <CaptureNotice />
      <View style={styles.introduction}>
        <Text variant={isCompact ? 'title' : 'display'} role="heading">
          {headline}
        </Text>
        <Text variant={isCompact ? 'caption' : 'body'} tone="muted">
          {message}
        </Text>
      </View>
      {status.ownerKey ? (
        <SetupSummary ownerKey={status.ownerKey} actions={actions} />
      ) : (
        <SetupChecklist step={step} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingTop: SPACING.md },
  compactContent: { gap: SPACING.lg, paddingTop: SPACING.sm },
  introduction: { gap: SPACING.md },
});
