import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';

import { showOptionSheet } from '@/components/primitives/dialogs/showOptionSheet';
import { ListRow } from '@/components/primitives/ListRow';
import { RowGroup } from '@/components/primitives/RowGroup';
import { showKeyDetails } from '@/components/recipients/showKeyDetails';
import { useServices } from '@/contexts/ServicesContext';
import { useSetupStatus } from '@/hooks/useSetupStatus';
import { isDemoKey } from '@/security/demoKey';
import { sharePublicKey } from '@/services/keys/sharePublicKey';
import type { Services } from '@/services/Services';
import type { KeyRef } from '@/types/keys';
import { formatFingerprint } from '@/utils/format';
import { getDisplayUserId, getKeyEmail } from '@/utils/keyNames';

import { changeOwnerKey, offerDemoKey } from './changeOwnerKey';

const DEMO_KEY_MARK = {
  icon: FlaskConical,
  iconTone: 'warning',
  subtitle: 'Demo key, with no passphrase',
  subtitleTone: 'warning',
} as const;

async function showKeyActions(services: Services, ownerKey: KeyRef): Promise<void> {
  const runAction = await showOptionSheet<(services: Services) => Promise<void>>({
    title: 'Your key',
    subtitle: getDisplayUserId(ownerKey),
    options: [
      { icon: Share2, label: 'Share my public key', value: sharePublicKey },
      { icon: Info, label: 'Show fingerprint', value: () => showKeyDetails(ownerKey) },
      {
        icon: RefreshCw,
        label: 'Change my key',
        description: 'Your files still open while this key stays in OpenKeychain',
        value: changeOwnerKey,
      },
      { icon: FlaskConical, label: 'Demo key instructions', value: offerDemoKey },
    ],
  });
  await runAction?.(services);
}

export function OwnerKeySection() {
  const services = useServices();
  const { ownerKey } = useSetupStatus();
  if (!ownerKey) return null;

  return (
    <RowGroup>
      <ListRow
        icon={KeyRound}
        title="Your key"
        subtitle={getKeyEmail(ownerKey) ?? getDisplayUserId(ownerKey)}
        {...(isDemoKey(ownerKey) && DEMO_KEY_MARK)}
        detail={formatFingerprint(ownerKey.keyId)}
        onPress={() => showKeyActions(services, ownerKey)}
      />
    </RowGroup>
  );
}
