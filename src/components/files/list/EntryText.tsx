import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/primitives/Text';
import type { FileScope } from '@/types/files';

import { HighlightedText } from './HighlightedText';

interface EntryTextProps {
  name: string;
  scope: FileScope;
  caption: string;
  isError?: boolean;
}

export function joinCaption(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function EntryText({ name, scope, caption, isError }: EntryTextProps) {
  return (
    <View style={styles.column}>
      <Text variant="rowTitle" numberOfLines={1}>
        <HighlightedText text={name} scope={scope} />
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
