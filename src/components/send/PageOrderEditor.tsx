import { FlashList } from '@shopify/flash-list';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';

import { Button } from '@/components/primitives/Button';
import { FullScreenLayer } from '@/components/primitives/FullScreenLayer';
import { Notice } from '@/components/primitives/Notice';
import { Screen } from '@/components/primitives/Screen';
import { ScreenHeader } from '@/components/primitives/ScreenHeader';
import { usePageOrder } from '@/hooks/send/usePageOrder';
import type { SelectedFile } from '@/services/files/expandSelection';
import { getDisplayName } from '@/utils/attachmentNames';
import { formatCount } from '@/utils/format';

import { PageOrderRow } from './PageOrderRow';

const TITLE = 'Page order';

export interface PageOrderProps {
  pages: SelectedFile[];
  onChange: (pages: SelectedFile[]) => void;
}

/** A full-screen layer that is open while it is mounted. Each move applies at once. */
export function PageOrderEditor({
  pages,
  onChange,
  onClose,
}: PageOrderProps & { onClose: () => void }) {
  const { selectedPage, movePage, pressPage, reversePages } = usePageOrder(pages, onChange);

  const header = (
    <ScreenHeader
      title={TITLE}
      subtitle={formatCount(pages.length, 'page')}
      onBack={onClose}
      primaryAction={{
        label: 'Reverse',
        variant: 'tonal',
        icon: ArrowUpDown,
        onPress: reversePages,
      }}
    />
  );
  const instruction = selectedPage
    ? `Now tap where “${getDisplayName(selectedPage.name)}” should go.`
    : 'Tap a page, then tap where it should go.';
  const footer = (
    <>
      <Notice message={instruction} />
      <Button label="Done" onPress={onClose} />
    </>
  );

  return (
    <FullScreenLayer label={TITLE} onBack={onClose}>
      <Screen header={header} footer={footer} isPadded={false}>
        <FlashList
          data={pages}
          keyExtractor={({ id }) => id}
          // The list would otherwise scroll after its first visible page when that one moves.
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item, index }) => (
            <PageOrderRow
              page={item}
              index={index}
              pageCount={pages.length}
              selectedPage={selectedPage}
              onPress={() => pressPage(item, index)}
              onMove={(targetIndex) => movePage(item, targetIndex)}
            />
          )}
        />
      </Screen>
    </FullScreenLayer>
  );
}
