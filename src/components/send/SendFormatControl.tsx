import { SectionHeader } from '@/components/primitives/SectionHeader';
import { SegmentedControl } from '@/components/primitives/SegmentedControl';
import type { SendForm } from '@/hooks/send/useSendForm';

const TITLE = 'Send as';

const FORMAT_OPTIONS = [
  { value: 'single', label: 'As it is' },
  { value: 'pdf', label: 'One PDF' },
  { value: 'zip', label: 'One ZIP' },
] as const;

export function SendFormatControl({ form: { plan, options, setFormat } }: { form: SendForm }) {
  if (plan.formats.length === 1) return null;
  // Including notes makes a ZIP even of a single photo.
  const formats = [...plan.formats, options.format];
  return (
    <>
      <SectionHeader title={TITLE} />
      <SegmentedControl
        isFullWidth
        label={TITLE}
        options={FORMAT_OPTIONS.filter(({ value }) => formats.includes(value))}
        value={options.format}
        onChange={setFormat}
      />
    </>
  );
}
