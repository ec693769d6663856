import Image from 'lucide-react-native/icons/image';
import Layers from 'lucide-react-native/icons/layers';
import Ratio from 'lucide-react-native/icons/ratio';
import Scaling from 'lucide-react-native/icons/scaling';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import { RowContent } from '@/components/primitives/RowContent';
import { SliderRow } from '@/components/primitives/SliderRow';
import { Stepper } from '@/components/primitives/Stepper';
import { useSetting } from '@/hooks/useSetting';
import {
  ASPECT_RATIOS,
  BURST_COUNT_RANGE,
  JPEG_QUALITY_RANGE,
  PREVIEW_SCALE_RANGE,
} from '@/services/settings/settingsSchema';

import { SegmentedRow } from './SegmentedRow';
import { SettingsSection } from './SettingsSection';

const IMAGE_FORMAT_OPTIONS = [
  { value: 'jpeg', label: 'JPEG' },
  { value: 'png', label: 'PNG' },
] as const;
const ASPECT_RATIO_OPTIONS = ASPECT_RATIOS.map((value) => ({ value, label: value }));

export function CaptureSection() {
  const [imageFormat, setImageFormat] = useSetting('imageFormat');
  const [jpegQuality, setJpegQuality] = useSetting('jpegQuality');
  const [aspectRatio, setAspectRatio] = useSetting('aspectRatio');
  const [burstCount, setBurstCount] = useSetting('burstCount');
  const [previewScale, setPreviewScale] = useSetting('previewScale');

  return (
    <SettingsSection title="Capture">
      <SegmentedRow
        icon={Image}
        title="Image type"
        options={IMAGE_FORMAT_OPTIONS}
        value={imageFormat}
        onChange={setImageFormat}
      />
      {imageFormat === 'jpeg' && (
        <SliderRow
          icon={SlidersHorizontal}
          title="JPEG quality"
          {...JPEG_QUALITY_RANGE}
          step={1}
          value={jpegQuality}
          onChange={setJpegQuality}
        />
      )}
      <SegmentedRow
        icon={Ratio}
        title="Aspect ratio"
        options={ASPECT_RATIO_OPTIONS}
        value={aspectRatio}
        onChange={setAspectRatio}
      />
      <RowContent
        icon={Layers}
        title="Burst count"
        trailing={
          <Stepper
            label="burst count"
            {...BURST_COUNT_RANGE}
            value={burstCount}
            onChange={setBurstCount}
          />
        }
      />
      <SliderRow
        icon={Scaling}
        title="Preview scale"
        {...PREVIEW_SCALE_RANGE}
        step={0.05}
        formatValue={(scale) => `${Math.round(scale * 100)}%`}
        value={previewScale}
        onChange={setPreviewScale}
      />
    </SettingsSection>
  );
}
