import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';

import { Icon } from '@/components/primitives/Icon';
import { IconTile } from '@/components/primitives/IconTile';
import { ListRow } from '@/components/primitives/ListRow';
import type { LabeledAction } from '@/components/primitives/types';
import { OWNER_KEY_PROBLEMS, RECIPIENT_KEY_PROBLEMS } from '@/constants/keyProblems';
import type { Recipient } from '@/services/keys/recipients';
import { formatFingerprint } from '@/utils/format';
import { getKeyEmail, OWNER_NAME } from '@/utils/keyNames';

import { getRecipientName } from './getRecipientName';
import { showKeyDetails } from './showKeyDetails';

const AVATAR_TONES = ['success', 'warning', 'primary'] as const;

interface RecipientRowProps extends Pick<ComponentProps<typeof ListRow>, 'iconAction'> {
  recipient: Recipient;
  isOwner?: boolean;
  /** Offered in the dialog that shows the fingerprint. */
  dialogAction?: LabeledAction;
}

function RecipientAvatar({ recipient }: { recipient: Recipient }) {
  if (recipient.usability !== 'usable') return <IconTile icon={TriangleAlert} tone="error" />;
  if (recipient.keyRef?.isOwn) return <IconTile icon={KeyRound} />;
  const [initial] = getRecipientName(recipient).toUpperCase();
  const toneIndex = parseInt(recipient.keyId.slice(-2), 16) % AVATAR_TONES.length;
  return <IconTile initial={initial} tone={AVATAR_TONES[toneIndex]} />;
}

export function RecipientRow({ recipient, isOwner, iconAction, dialogAction }: RecipientRowProps) {
  const { keyId, keyRef, usability } = recipient;
  const name = isOwner ? OWNER_NAME : getRecipientName(recipient);
  const email = keyRef ? getKeyEmail(keyRef) : undefined;
  const problems = isOwner ? OWNER_KEY_PROBLEMS : RECIPIENT_KEY_PROBLEMS;
  const problem = usability === 'usable' ? undefined : problems[usability];

  return (
    <ListRow
      title={name}
      subtitle={problem ?? (email === name ? undefined : email)}
      subtitleTone={problem ? 'error' : 'muted'}
      detail={formatFingerprint(keyId)}
      leading={<RecipientAvatar recipient={recipient} />}
      trailing={isOwner && <Icon icon={Lock} size="sm" tone="muted" label="Always included" />}
      hasChevron={false}
      iconAction={iconAction}
      onPress={keyRef ? () => showKeyDetails(keyRef, dialogAction) : undefined}
    />
  );
}
