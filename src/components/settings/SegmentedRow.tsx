import type { LucideIcon } from 'lucide-react-native';

import { RowContent } from '@/components/primitives/RowContent';
import { SegmentedControl } from '@/components/primitives/SegmentedControl';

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
  const control = <SegmentedControl label={title} {...controlProps} />;
  return <RowContent icon={icon} title={title} subtitle={subtitle} trailing={control} />;
}
