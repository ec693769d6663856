import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';

import { ListRow } from '@/components/primitives/ListRow';
import type { RowContentProps } from '@/components/primitives/RowContent';
import { RowGroup } from '@/components/primitives/RowGroup';
import { useSetting } from '@/hooks/useSetting';
import type { SetupStep } from '@/services/setup/setupStep';
import { formatFingerprint } from '@/utils/format';

const PASSED = { icon: Check, iconTone: 'success' } as const;
const FAILED = { iconTone: 'warning', subtitleTone: 'warning' } as const;

function getInstallationItem(step: SetupStep): RowContentProps {
  if (step !== 'install') {
    return { ...PASSED, title: 'Key manager installed', subtitle: 'OpenKeychain' };
  }
  return {
    ...FAILED,
    icon: Download,
    title: 'Key manager',
    subtitle: 'OpenKeychain is not installed',
  };
}

function getConnectionItem(step: SetupStep): RowContentProps {
  if (step === 'chooseKey') {
    return { ...PASSED, title: 'Connection granted', subtitle: 'Sealfolio may ask it to encrypt' };
  }
  if (step === 'launch') {
    const subtitle = 'OpenKeychain does not answer. Open it once, then come back.';
    return { ...FAILED, icon: Unlink, title: 'Connection', subtitle };
  }
  const iconTone = step === 'connect' ? 'primary' : 'muted';
  return { icon: Link, iconTone, title: 'Connection', subtitle: 'Not granted yet' };
}

function getKeyItem(step: SetupStep, ownKeyId: string): RowContentProps {
  const item = { icon: KeyRound, title: 'Signing key' };
  if (!ownKeyId) {
    return {
      ...item,
      iconTone: step === 'chooseKey' ? 'primary' : 'muted',
      subtitle: 'Not chosen yet',
    };
  }
  const detail = formatFingerprint(ownKeyId);
  if (step !== 'chooseKey') return { ...item, iconTone: 'muted', detail };
  return { ...item, ...FAILED, subtitle: 'No longer available in OpenKeychain', detail };
}

export function SetupChecklist({ step }: { step: SetupStep }) {
  const [ownKeyId] = useSetting('ownKeyId');
  return (
    <RowGroup aria-live="polite">
      <ListRow {...getInstallationItem(step)} />
      <ListRow {...getConnectionItem(step)} />
      <ListRow {...getKeyItem(step, ownKeyId)} />
    </RowGroup>
  );
}
