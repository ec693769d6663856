import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/primitives/Text';

interface EntryTextProps {
  name: string;
  caption: string;
  isError?: boolean;
}

export function EntryText({ name, caption, isError }: EntryTextProps) {
  return (
    <View style={styles.column}>
      <Text variant="rowTitle" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="caption" tone={isError ? 'error' : 'muted'} numberOfLines={isError ? 2 : 1}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
