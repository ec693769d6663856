import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { confirmDiscard } from '@/components/primitives/dialogs/confirmDiscard';
import { ErrorNotice } from '@/components/primitives/ErrorNotice';
import { Notice } from '@/components/primitives/Notice';
import { useNoteDrafts } from '@/hooks/notes/useNoteDrafts';

/** Offers each note that was typed and neither saved nor discarded. */
export function DraftNotice() {
  const { drafts, error, refetch, discardDraft } = useNoteDrafts();

  async function requestDiscard(draftId: string) {
    if (await confirmDiscard('Keep')) await discardDraft(draftId);
  }

  if (error) {
    return <ErrorNotice title="Unsaved notes could not be read" error={error} onRetry={refetch} />;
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
