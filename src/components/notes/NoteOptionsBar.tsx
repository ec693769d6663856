import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { BottomBar } from '@/components/primitives/BottomBar';
import { Chip } from '@/components/primitives/Chip';
import { pickRecipients } from '@/components/recipients/pickRecipients';
import { useRecipientSummary } from '@/components/recipients/useRecipientSummary';
import type { NoteFields } from '@/services/notes/noteSchemas';

interface NoteOptionsBarProps {
  fields: NoteFields;
  isDisabled: boolean;
  onChange: (changes: Partial<NoteFields>) => void;
}

export function NoteOptionsBar({ fields, isDisabled, onChange }: NoteOptionsBarProps) {
  const { summary, hasUnusableKey } = useRecipientSummary(fields.recipientKeyIds);

  async function changeRecipients() {
    const recipientKeyIds = await pickRecipients({ keyIds: fields.recipientKeyIds });
    if (recipientKeyIds) onChange({ recipientKeyIds });
  }

  return (
    <BottomBar>
      <Chip
        label={summary}
        accessibilityLabel={`Who can open it: ${summary}${hasUnusableKey ? ', a key cannot be used' : ''}`}
        icon={hasUnusableKey ? TriangleAlert : Lock}
        tone={hasUnusableKey ? 'error' : 'default'}
        isDisabled={isDisabled}
        onPress={changeRecipients}
      />
      <Chip
        role="checkbox"
        label="Sign"
        icon={fields.sign ? Check : PenLine}
        isSelected={fields.sign}
        isDisabled={isDisabled}
        onPress={() => onChange({ sign: !fields.sign })}
      />
    </BottomBar>
  );
}
