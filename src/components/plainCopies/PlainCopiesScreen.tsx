import Timer from 'lucide-react-native/icons/timer';
import { FlatList, StyleSheet } from 'react-native';

import { ActionBar } from '@/components/primitives/ActionBar';
import { Notice } from '@/components/primitives/Notice';
import { Screen } from '@/components/primitives/Screen';
import { ScreenHeader } from '@/components/primitives/ScreenHeader';
import { SPACING } from '@/constants/layout';
import { LOCATION_NAMES } from '@/constants/locations';
import { useServices } from '@/contexts/ServicesContext';
import { usePlainCopyQuery } from '@/hooks/plainCopies/usePlainCopyQuery';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { listPlainCopies } from '@/services/fileCryptography/plainCopies';

import { getPlainCopyActions } from './plainCopyActions';
import { PlainCopyCard } from './PlainCopyCard';
import { LIFETIME_MESSAGE, PlainCopyFallback } from './PlainCopyFallback';

export function PlainCopiesScreen() {
  const services = useServices();
  const closeScreen = useCloseScreen();
  const query = usePlainCopyQuery(['list'], listPlainCopies);
  const copies = query.isSuccess ? query.data : [];
  const hasCopies = copies.length > 0;

  return (
    <Screen
      header={
        <ScreenHeader title="Plain copies" subtitle={LOCATION_NAMES.private} onBack={closeScreen} />
      }
      bottomBar={
        hasCopies && <ActionBar actions={getPlainCopyActions(services, copies, query.refetch)} />
      }
    >
      {hasCopies ? (
        <FlatList
          data={copies}
          keyExtractor={({ fileId }) => fileId}
          renderItem={({ item }) => <PlainCopyCard copy={item} onDeleted={query.refetch} />}
          ListHeaderComponent={
            <Notice tone="warning" icon={Timer} message={LIFETIME_MESSAGE} style={styles.notice} />
          }
        />
      ) : (
        <PlainCopyFallback query={query} emptyTitle="No plain copies" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: SPACING.md } });
