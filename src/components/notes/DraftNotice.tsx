import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { confirmDiscard } from '@/components/primitives/dialogs/confirmDiscard';
import { Notice } from '@/components/primitives/Notice';
import { useNoteDrafts } from '@/hooks/notes/useNoteDrafts';
import { getUserMessage } from '@/utils/errors';

/** Offers each note that was typed and neither saved nor discarded. */
export function DraftNotice() {
  const { drafts, error, refetch, discardDraft } = useNoteDrafts();

  async function requestDiscard(draftId: string) {
    if (await confirmDiscard('Keep')) await discardDraft(draftId);
  }

  if (error) {
    return (
      <Notice
        tone="error"
        title="Unsaved notes could not be read"
        message={getUserMessage(error)}
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }
  return drafts.map(({ id, displayName }) => (
    <Notice
      key={id}
      icon={NotebookPen}
      title="Unsaved note"
      message={displayName || 'No title yet'}
      action={{
        label: 'Continue',
        onPress: () => router.navigate({ pathname: '/note', params: { draftId: id } }),
      }}
      onDismiss={() => requestDiscard(id)}
    />
  ));
}
