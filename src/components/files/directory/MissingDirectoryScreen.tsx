import { router } from 'expo-router';
import Folder from 'lucide-react-native/icons/folder';

import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { Screen } from '@/components/primitives/Screen';
import { ERROR_MESSAGES } from '@/constants/errorMessages';

export function MissingDirectoryScreen() {
  return (
    <Screen hasTabBar isScrollable>
      <EmptyState
        icon={Folder}
        tone="warning"
        title={ERROR_MESSAGES.directoryNotFound}
        message="It was deleted, moved or renamed."
      >
        <Button label="Back" onPress={router.back} />
      </EmptyState>
    </Screen>
  );
}
