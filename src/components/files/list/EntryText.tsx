import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/primitives/Text';
import type { FileScope } from '@/types/files';

import { HighlightedText } from './HighlightedText';

interface EntryTextProps {
  name: string;
  scope: FileScope;
  caption: string;
  isError?: boolean;
  /** Ends the caption line, which leaves the full width to the name. */
  children?: ReactNode;
}

export function joinCaption(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function EntryText({ name, scope, caption, isError, children }: EntryTextProps) {
  return (
    <View style={styles.column}>
      <HighlightedText variant="rowTitle" numberOfLines={1} text={name} scope={scope} />
      <View style={styles.captionLine}>
        <Text
          style={styles.column}
          variant="caption"
          tone={isError ? 'error' : 'muted'}
          numberOfLines={isError ? undefined : 2}
        >
          {caption}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  captionLine: { flexDirection: 'row', alignItems: 'center' },
});
