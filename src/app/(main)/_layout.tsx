import { ReceiveSheet } from '@/components/receive/ReceiveSheet';
import { ThemedStack } from '@/components/shell/ThemedStack';

// Puts Index below a screen that is opened directly, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout() {
  return (
    <>
      <ThemedStack />
      <ReceiveSheet />
    </>
  );
}
