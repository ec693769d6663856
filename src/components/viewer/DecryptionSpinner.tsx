import { StyleSheet, View } from 'react-native';

import { Spinner } from '@/components/primitives/Spinner';

export function DecryptionSpinner() {
  return (
    <View style={styles.centered}>
      <Spinner size="xxl" label="Decrypting" />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
