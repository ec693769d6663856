import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { RowGroup } from '@/components/primitives/RowGroup';
import { SectionHeader } from '@/components/primitives/SectionHeader';
import { Skeleton } from '@/components/primitives/Skeleton';
import { Text } from '@/components/primitives/Text';
import { RADII, SPACING } from '@/constants/layout';
import type { RecipientPickerState } from '@/hooks/recipients/useRecipientPicker';
import type { Recipient } from '@/services/keys/recipients';
import { getUserMessage } from '@/utils/errors';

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
        iconAction={recipient.usability === 'usable' ? action : undefined}
      />
    );
  }

  if (error) {
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="error"
        title="The keys could not be checked"
        message={getUserMessage(error)}
      >
        <Button label="Try again" variant="tonal" onPress={picker.reloadKeys} />
      </EmptyState>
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
