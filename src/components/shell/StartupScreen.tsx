import { StyleSheet } from 'react-native';

import { Logo } from '@/components/primitives/Logo';
import { Screen } from '@/components/primitives/Screen';
import { Spinner } from '@/components/primitives/Spinner';
import { SIZES, SPACING } from '@/constants/layout';

export function StartupScreen() {
  return (
    <Screen contentStyle={styles.content}>
      <Logo size={SIZES.logo} />
      <Spinner label="Starting Sealfolio" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
});
