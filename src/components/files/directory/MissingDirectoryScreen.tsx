import Folder from 'lucide-react-native/icons/folder';

import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { Screen } from '@/components/primitives/Screen';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { useCloseScreen } from '@/hooks/useCloseScreen';

export function MissingDirectoryScreen() {
  const closeScreen = useCloseScreen();
  return (
    <Screen hasTabBar isScrollable>
      <EmptyState
        icon={Folder}
        tone="warning"
        title={ERROR_MESSAGES.directoryNotFound}
        message="It was deleted, moved or renamed."
      >
        <Button label="Back" onPress={closeScreen} />
      </EmptyState>
    </Screen>
  );
}
