import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/primitives/Chip';
import { SIZES, SPACING } from '@/constants/layout';
import { useRecipients } from '@/hooks/recipients/useRecipients';
import { useExclusiveHandler } from '@/hooks/useExclusiveHandler';
import type { Recipient } from '@/services/keys/recipients';
import { formatCount } from '@/utils/format';
import { OWNER_NAME } from '@/utils/keyNames';

import { getRecipientName } from './getRecipientName';
import { pickRecipients } from './pickRecipients';

interface RecipientChipsProps {
  /** The recipients besides the owner. */
  keyIds: readonly string[];
  onChange: (keyIds: string[]) => unknown;
  canSaveAsDefault?: boolean;
  isCentered?: boolean;
  isOwnerKeyUnusable?: boolean;
}

function UnusableKeyChip({ name, onPress }: { name: string; onPress: () => void }) {
  return (
    <Chip
      label={name}
      accessibilityLabel={`${name}, key cannot be used`}
      icon={TriangleAlert}
      tone="error"
      isSelected
      onPress={onPress}
    />
  );
}

function RecipientChip({ recipient, onPress }: { recipient: Recipient; onPress: () => void }) {
  const name = getRecipientName(recipient);
  if (recipient.usability !== 'usable') return <UnusableKeyChip name={name} onPress={onPress} />;
  return <Chip label={name} icon={User} isSelected onPress={onPress} />;
}

/** One scrolling row that shows who can open a file. Each chip opens the recipient picker. */
export function RecipientChips({
  keyIds,
  onChange,
  canSaveAsDefault,
  isCentered,
  isOwnerKeyUnusable,
}: RecipientChipsProps) {
  const { data: recipients } = useRecipients(keyIds);
  const openPicker = useExclusiveHandler(async () => {
    const pickedKeyIds = await pickRecipients({ keyIds, canSaveAsDefault });
    if (pickedKeyIds) await onChange(pickedKeyIds);
  });

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={[styles.content, isCentered && styles.centered]}
    >
      {isOwnerKeyUnusable ? (
        <UnusableKeyChip name={OWNER_NAME} onPress={openPicker} />
      ) : (
        <Chip label={OWNER_NAME} icon={Lock} onPress={openPicker} />
      )}
      {/* Without their names the recipients still apply, so the row must not show the owner alone. */}
      {!recipients && keyIds.length > 0 && (
        <Chip
          label={formatCount(keyIds.length, 'other')}
          icon={Users}
          isSelected
          onPress={openPicker}
        />
      )}
      {recipients?.map((recipient) => (
        <RecipientChip key={recipient.keyId} recipient={recipient} onPress={openPicker} />
      ))}
      <Chip label="Add" accessibilityLabel="Add recipient" icon={Plus} onPress={openPicker} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, maxWidth: '100%' },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
  },
  centered: { justifyContent: 'center', paddingHorizontal: SPACING.screen },
});
