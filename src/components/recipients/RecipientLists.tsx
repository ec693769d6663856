import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { ErrorState } from '@/components/primitives/ErrorState';
import { RowGroup } from '@/components/primitives/RowGroup';
import { SectionHeader } from '@/components/primitives/SectionHeader';
import { Skeleton } from '@/components/primitives/Skeleton';
import { Text } from '@/components/primitives/Text';
import { RADII, SPACING } from '@/constants/layout';
import type { RecipientPickerState } from '@/hooks/recipients/useRecipientPicker';
import type { Recipient } from '@/services/keys/recipients';

import { getRecipientName } from './getRecipientName';
import { RecipientRow } from './RecipientRow';

const ROW_HEIGHT = 75;

/** The selected keys, the keys used before and the button that adds others. */
export function RecipientLists({ picker }: { picker: RecipientPickerState }) {
  const { owner, selectedRecipients, recentRecipients, keyCount, error } = picker;

  function renderSelectedRow(recipient: Recipient) {
    const label = `Remove ${getRecipientName(recipient)}`;
    const action = { icon: X, label, onPress: () => picker.removeKey(recipient.keyId) };
    return <RecipientRow key={recipient.keyId} recipient={recipient} iconAction={action} />;
  }

  function renderRecentRow(recipient: Recipient) {
    const action = {
      icon: Plus,
      tone: 'primary',
      label: `Add ${getRecipientName(recipient)}`,
      onPress: () => picker.addKeys([recipient.keyId]),
    } as const;
    return (
      <RecipientRow
        key={recipient.keyId}
        recipient={recipient}
        {...(recipient.usability === 'usable' && {
          iconAction: action,
          dialogAction: { ...action, label: 'Add' },
        })}
      />
    );
  }

  if (error) {
    return (
      <ErrorState title="The keys could not be checked" error={error} onRetry={picker.reloadKeys} />
    );
  }

  return (
    <>
      <SectionHeader title="Recipients" />
      {owner ? (
        <RowGroup>
          <RecipientRow recipient={owner} isOwner />
          {selectedRecipients.map(renderSelectedRow)}
        </RowGroup>
      ) : (
        <Skeleton height={keyCount * ROW_HEIGHT} borderRadius={RADII.card} />
      )}
      {recentRecipients.length > 0 && (
        <>
          <SectionHeader title="Used before" />
          <RowGroup>{recentRecipients.map(renderRecentRow)}</RowGroup>
        </>
      )}
      <View style={styles.addSection}>
        <Button
          label="Add from OpenKeychain"
          variant="tonal"
          icon={UserPlus}
          onPress={picker.addFromKeyManager}
        />
        {owner && keyCount === 1 && recentRecipients.length === 0 && (
          <Text variant="caption" tone="muted" align="center">
            To add someone, first import their public key into OpenKeychain.
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  addSection: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
