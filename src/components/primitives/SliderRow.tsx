import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';

import { RowContent } from './RowContent';
import { Slider, type SliderProps } from './Slider';

interface SliderRowProps extends Omit<SliderProps, 'label' | 'onDrag'> {
  title: string;
  icon?: LucideIcon;
}

export function SliderRow({ title, icon, onChange, ...sliderProps }: SliderRowProps) {
  const { value, formatValue = String } = sliderProps;
  const [dragValue, setDragValue] = useState<number | null>(null);

  function commitValue(nextValue: number) {
    setDragValue(null);
    onChange(nextValue);
  }

  return (
    <RowContent icon={icon} title={title} valueText={formatValue(dragValue ?? value)}>
      <Slider {...sliderProps} label={title} onDrag={setDragValue} onChange={commitValue} />
    </RowContent>
  );
}
