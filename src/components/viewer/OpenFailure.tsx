import { router } from 'expo-router';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share2 from 'lucide-react-native/icons/share-2';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { useServices } from '@/contexts/ServicesContext';
import { sharePublicKey } from '@/services/keys/sharePublicKey';
import type { OpenOptions } from '@/services/verification/checkFile';
import type { FileEntry } from '@/types/files';
import { getDisplayName } from '@/utils/attachmentNames';

import { describeFailure, type FailureAction } from './failureDescription';

interface OpenFailureProps {
  file: FileEntry;
  error: unknown;
  onRetry: (options?: OpenOptions) => unknown;
}

/** Fills a screen with the cause why `file` did not open and the next step. */
export function OpenFailure({ file, error, onRetry }: OpenFailureProps) {
  const services = useServices();
  const { actions, ...description } = describeFailure(error);
  const buttons: Record<FailureAction, ButtonProps> = {
    retry: { label: 'Try again', onPress: () => onRetry() },
    unlock: { label: 'Unlock', icon: LockOpen, onPress: () => onRetry() },
    tryOtherKeys: { label: 'Try my other keys', onPress: () => onRetry({ tryOtherKeys: true }) },
    openBackup: { label: 'Open backup', onPress: () => router.navigate('/backup') },
    sharePublicKey: {
      label: 'Share my public key',
      icon: Share2,
      onPress: () => sharePublicKey(services),
    },
  };

  return (
    <ScrollView
      aria-label={`${getDisplayName(file.name)} did not open`}
      aria-live="polite"
      contentContainerStyle={styles.content}
    >
      <EmptyState {...description}>
        {actions.map((action, index) => (
          <Button key={action} {...buttons[action]} variant={index === 0 ? 'primary' : 'text'} />
        ))}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
