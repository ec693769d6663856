import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { RowContent } from '@/components/primitives/RowContent';
import { SegmentedControl } from '@/components/primitives/SegmentedControl';
import { ROW_PADDING } from '@/constants/layout';

/** If large text leaves the title less width than this, the control moves to its own line. */
const MIN_CONTENT_WIDTH = 152;

interface SegmentedRowProps<Value> {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function SegmentedRow<Value>({
  icon,
  title,
  subtitle,
  ...controlProps
}: SegmentedRowProps<Value>) {
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <RowContent icon={icon} title={title} subtitle={subtitle} />
      </View>
      <View style={styles.control}>
        <SegmentedControl label={title} {...controlProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  content: { flexGrow: 1, flexBasis: MIN_CONTENT_WIDTH },
  control: { paddingVertical: ROW_PADDING.vertical, paddingRight: ROW_PADDING.horizontal },
});
