import { useLocalSearchParams } from 'expo-router';

import { ActionBar } from '@/components/primitives/ActionBar';
import { Screen } from '@/components/primitives/Screen';
import { ScreenHeader } from '@/components/primitives/ScreenHeader';
import { MediaTheme } from '@/components/shell/MediaTheme';
import { useServices } from '@/contexts/ServicesContext';
import { usePlainCopyQuery } from '@/hooks/plainCopies/usePlainCopyQuery';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { loadPlainCopy } from '@/services/fileCryptography/plainCopies';

import { getPlainCopyActions } from './plainCopyActions';
import { PlainCopyFallback } from './PlainCopyFallback';
import { PlainCopyPreview } from './PlainCopyPreview';

export function PlainCopyScreen() {
  const services = useServices();
  const closeScreen = useCloseScreen();
  const { fileId } = useLocalSearchParams<{ fileId: string }>();
  const query = usePlainCopyQuery(['content', fileId], () => loadPlainCopy(services, fileId));
  const copy = query.isSuccess ? query.data : null;
  const isPhoto = copy?.contentType.kind === 'photo';
  const title = copy?.name ?? 'Plain copy';
  const subtitle = copy ? 'Plain copy, not encrypted' : undefined;

  return (
    <MediaTheme isEnabled={isPhoto}>
      <Screen
        isPadded={!isPhoto}
        header={<ScreenHeader title={title} subtitle={subtitle} onBack={closeScreen} />}
        bottomBar={
          copy && <ActionBar actions={getPlainCopyActions(services, [copy], closeScreen)} />
        }
      >
        {copy ? (
          <PlainCopyPreview copy={copy} />
        ) : (
          <PlainCopyFallback query={query} emptyTitle="This plain copy was removed" />
        )}
      </Screen>
    </MediaTheme>
  );
}
