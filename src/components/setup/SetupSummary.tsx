import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { ListRow } from '@/components/primitives/ListRow';
import { Notice } from '@/components/primitives/Notice';
import { RowGroup } from '@/components/primitives/RowGroup';
import { Text } from '@/components/primitives/Text';
import { SPACING } from '@/constants/layout';
import type { SetupActions } from '@/hooks/setup/useSetupActions';
import { isDemoKey } from '@/security/demoKey';
import type { KeyRef } from '@/types/keys';
import { formatFingerprint } from '@/utils/format';
import { getDisplayUserId, getKeyEmail } from '@/utils/keyNames';

import { KeyBackupSteps } from './KeyBackupSteps';

function describeKey(keyRef: KeyRef) {
  if (isDemoKey(keyRef)) {
    return { title: 'Demo key chosen', subtitle: 'Made on this phone, with no passphrase' };
  }
  return { title: 'Signing key chosen', subtitle: getKeyEmail(keyRef) ?? getDisplayUserId(keyRef) };
}

/** The closing step: the two ways to lose files, and the key that was chosen. */
export function SetupSummary({ ownerKey, actions }: { ownerKey: KeyRef; actions: SetupActions }) {
  return (
    <View style={styles.summary}>
      <Notice
        tone="warning"
        title="Files need their own backup"
        message="A key backup does not include them. Uninstalling Sealfolio deletes its files."
      />
      <Text variant="rowTitle" role="heading">
        How to back up your key
      </Text>
      <KeyBackupSteps />
      <RowGroup>
        <ListRow
          {...describeKey(ownerKey)}
          icon={Check}
          iconTone="success"
          detail={formatFingerprint(ownerKey.keyId)}
          trailing={
            <Button
              isCompact
              variant="tonal"
              label="Change"
              accessibilityLabel="Change key"
              isDisabled={actions.pendingActionName !== null}
              onPress={() => actions.runAction('chooseExistingKey')}
            />
          }
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
});
