import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Sheet } from '@/components/primitives/Sheet';
import { Text } from '@/components/primitives/Text';
import { RADII, SPACING } from '@/constants/layout';
import { showOverlay } from '@/store/overlayStore';

export interface HelpTopic {
  title: string;
  /** `code` is a path or a command, which the user can select. */
  paragraphs: { heading: string; text: string; code?: string }[];
  actionLabel?: string;
}

/** Resolves to true if the user presses the button named `actionLabel`. */
export async function showHelpSheet({
  title,
  paragraphs,
  actionLabel,
}: HelpTopic): Promise<boolean> {
  const result = await showOverlay<true>((close) => (
    <Sheet
      title={title}
      footer={actionLabel && <Button label={actionLabel} onPress={() => close(true)} />}
      onClose={() => close(null)}
    >
      {paragraphs.map(({ heading, text, code }) => (
        <View key={heading} style={styles.paragraph}>
          <Text variant="rowTitle" role="heading">
            {heading}
          </Text>
          <Text tone="muted">{text}</Text>
          {code ? (
            <Card isPadded={false} style={styles.codeCard}>
              <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.code}>
                <Text selectable variant="monospace">
                  {code}
                </Text>
              </ScrollView>
            </Card>
          ) : null}
        </View>
      ))}
    </Sheet>
  ));
  return result === true;
}

const styles = StyleSheet.create({
  paragraph: { gap: SPACING.xs, paddingTop: SPACING.lg },
  codeCard: { marginTop: SPACING.xs, borderRadius: RADII.chip },
  code: { padding: SPACING.md },
});
