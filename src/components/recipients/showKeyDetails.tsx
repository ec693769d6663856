import KeyRound from 'lucide-react-native/icons/key-round';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/primitives/Card';
import type { DialogContent } from '@/components/primitives/Dialog';
import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { showMessageDialog } from '@/components/primitives/dialogs/showMessageDialog';
import { Text } from '@/components/primitives/Text';
import type { LabeledAction } from '@/components/primitives/types';
import { SPACING } from '@/constants/layout';
import type { KeyRef } from '@/types/keys';
import { formatFingerprint } from '@/utils/format';
import { getDisplayUserId, getKeyName } from '@/utils/keyNames';

/** Returns two lines of equal length, which are easier to read aloud and compare. */
function formatFingerprintLines(fingerprint: string): string {
  const middleIndex = fingerprint.length / 2;
  return [fingerprint.slice(0, middleIndex), fingerprint.slice(middleIndex)]
    .map(formatFingerprint)
    .join('\n');
}

function describeKey(keyRef: KeyRef): DialogContent {
  return {
    icon: KeyRound,
    title: keyRef.isOwn ? 'Your key' : getKeyName(keyRef),
    message: getDisplayUserId(keyRef),
    children: (
      <>
        <Card style={styles.card}>
          <Text variant="sectionLabel" tone="muted" align="center">
            Fingerprint
          </Text>
          <Text selectable variant="fingerprint" align="center">
            {formatFingerprintLines(keyRef.fingerprint)}
          </Text>
        </Card>
        <Text variant="caption" tone="muted" align="center">
          {keyRef.isOwn
            ? 'Others can compare this with the public key that you sent them.'
            : 'Anyone can put any name on a key. Compare this with its owner, in person or by phone.'}
        </Text>
      </>
    ),
  };
}

/** Shows the user ID and the full fingerprint of a key, and offers `action` beside Close. */
export async function showKeyDetails(keyRef: KeyRef, action?: LabeledAction): Promise<void> {
  const content = describeKey(keyRef);
  if (!action) return showMessageDialog(content);
  const labels = { confirmLabel: action.label, cancelLabel: 'Close' };
  if (await showConfirmation({ ...content, ...labels })) await action.onPress();
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
});
