import { useLocalSearchParams } from 'expo-router';

import { ActionBar } from '@/components/primitives/ActionBar';
import { IconButton } from '@/components/primitives/IconButton';
import { Screen } from '@/components/primitives/Screen';
import { ScreenHeader } from '@/components/primitives/ScreenHeader';
import { MediaTheme } from '@/components/shell/MediaTheme';
import { openInOtherAppAction } from '@/components/viewer/openInOtherAppAction';
import { useServices } from '@/contexts/ServicesContext';
import { usePlainCopyQuery } from '@/hooks/plainCopies/usePlainCopyQuery';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { loadPlainCopy } from '@/services/fileCryptography/plainCopies';

import { getPlainCopyActions, openCopyInOtherApp } from './plainCopyActions';
import { PlainCopyFallback } from './PlainCopyFallback';
import { PlainCopyPreview } from './PlainCopyPreview';

export function PlainCopyScreen() {
  const services = useServices();
  const closeScreen = useCloseScreen();
  const { fileId } = useLocalSearchParams<{ fileId: string }>();
  const query = usePlainCopyQuery(['content', fileId], () => loadPlainCopy(services, fileId));
  const copy = query.isSuccess ? query.data : null;
  const hasPages = copy !== null && copy.pageCount > 0;
  const isMedia = hasPages || copy?.contentType.kind === 'photo';
  const title = copy?.name ?? 'Plain copy';
  const subtitle = copy ? 'Plain copy, not encrypted' : undefined;
  const otherAppButton = hasPages && (
    <IconButton
      icon={openInOtherAppAction.icon}
      label={openInOtherAppAction.label}
      onPress={() => openCopyInOtherApp(services, copy)}
    />
  );

  return (
    <MediaTheme isEnabled={isMedia}>
      <Screen
        isPadded={!isMedia}
        header={
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            onBack={closeScreen}
            actions={otherAppButton}
          />
        }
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
