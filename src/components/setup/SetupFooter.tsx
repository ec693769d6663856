import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/primitives/Button';
import { Notice } from '@/components/primitives/Notice';
import type { SetupActionName, SetupActions } from '@/hooks/setup/useSetupActions';
import type { SetupStep } from '@/services/setup/setupStep';

const BUTTONS: Record<SetupActionName, Pick<ButtonProps, 'label' | 'trailingIcon'>> = {
  openStorePage: { label: 'Install key manager', trailingIcon: ExternalLink },
  openKeyManager: { label: 'Open OpenKeychain', trailingIcon: ExternalLink },
  recheckStatus: { label: 'Check again' },
  connectKeyManager: { label: 'Connect', trailingIcon: ArrowRight },
  chooseExistingKey: { label: 'Choose my key', trailingIcon: ArrowRight },
  createDemoKey: { label: 'Try with a demo key' },
  finishSetup: { label: 'Finish setup', trailingIcon: ArrowRight },
};

/** Main action first. */
const FIRST_RUN_ACTIONS: Record<SetupStep, SetupActionName[]> = {
  install: ['openStorePage', 'recheckStatus'],
  launch: ['openKeyManager', 'recheckStatus'],
  connect: ['connectKeyManager', 'openKeyManager'],
  chooseKey: ['chooseExistingKey', 'createDemoKey'],
  backUpKey: ['finishSetup', 'openKeyManager'],
};

// A demo key would open none of the existing files.
const RECOVERY_ACTIONS: typeof FIRST_RUN_ACTIONS = {
  ...FIRST_RUN_ACTIONS,
  chooseKey: ['chooseExistingKey', 'openKeyManager'],
};

interface SetupFooterProps {
  step: SetupStep;
  isRecovery: boolean;
  actions: SetupActions;
}

export function SetupFooter({ step, isRecovery, actions }: SetupFooterProps) {
  const { notice, pendingActionName, runAction } = actions;
  const actionNames = (isRecovery ? RECOVERY_ACTIONS : FIRST_RUN_ACTIONS)[step];
  return (
    <>
      {notice && <Notice {...notice} />}
      <View>
        {actionNames.map((name, index) => (
          <Button
            key={name}
            {...BUTTONS[name]}
            variant={index === 0 ? 'primary' : 'text'}
            isLoading={pendingActionName === name}
            isDisabled={pendingActionName !== null}
            onPress={() => runAction(name)}
          />
        ))}
      </View>
    </>
  );
}
