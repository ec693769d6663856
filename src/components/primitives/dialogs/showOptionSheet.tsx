import { Sheet } from '@/components/primitives/Sheet';
import { SheetRow, type SheetRowProps } from '@/components/primitives/SheetRow';
import { showOverlay } from '@/store/overlayStore';

interface OptionSheetOptions<Value> {
  title: string;
  subtitle?: string;
  options: readonly (Omit<SheetRowProps, 'onPress' | 'isSelected'> & { value: Value })[];
  /** Makes the options radio buttons and checks the one with this value. */
  selectedValue?: Value;
}

/** Resolves to the chosen value, or to null if the user dismisses the sheet. */
export function showOptionSheet<const Value>({
  title,
  subtitle,
  options,
  selectedValue,
}: OptionSheetOptions<Value>): Promise<Value | null> {
  return showOverlay<Value>((close) => (
    <Sheet title={title} subtitle={subtitle} onClose={() => close(null)}>
      {options.map(({ value, ...rowProps }, index) => (
        <SheetRow
          key={index}
          {...rowProps}
          isSelected={selectedValue === undefined ? undefined : value === selectedValue}
          onPress={() => close(value)}
        />
      ))}
    </Sheet>
  ));
}
