import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';

import { promptName } from '@/components/directories/promptName';
import { Icon } from '@/components/primitives/Icon';
import { ListRow } from '@/components/primitives/ListRow';
import { RowGroup } from '@/components/primitives/RowGroup';
import { SwitchRow } from '@/components/primitives/SwitchRow';
import { SPACING } from '@/constants/layout';
import type { SendForm } from '@/hooks/send/useSendForm';
import { mayBeImage } from '@/services/send/metadata/unsupportedImages';
import { estimateOutputBytes } from '@/services/send/sendChecks';
import { assertValidOutputStem, getOutputName } from '@/services/send/sendNames';
import type { SendContent } from '@/services/send/SendRequest';
import { formatByteSize, formatCount } from '@/utils/format';

function describeQuality(content: SendContent): string {
  const size = formatByteSize(estimateOutputBytes(content));
  return `${content.isOriginalQuality ? 'Full size' : 'Off: sized for e-mail'}, about ${size}`;
}

function describeMetadata({ files }: SendContent): string {
  const description = 'Where, when and with which camera';
  const hasOtherFiles = files.some(({ kind }) => kind === 'document' || kind === 'zip');
  return hasOtherFiles
    ? `${description}. Documents, videos and ZIPs always keep theirs.`
    : description;
}

export function SendOptionRows({ form: { plan, options, updateOptions } }: { form: SendForm }) {
  const outputName = getOutputName(options);
  const noteCount = plan.optionalNotes.length;
  const isPdf = options.format === 'pdf';

  function promptStem() {
    return promptName({
      icon: Pencil,
      title: 'File name',
      confirmLabel: 'Save',
      initialValue: options.stem,
      applyName: async (stem) => {
        assertValidOutputStem(stem);
        updateOptions({ stem });
      },
    });
  }

  return (
    <RowGroup style={styles.group}>
      <ListRow
        title={outputName}
        subtitle="The file name is not encrypted"
        accessibilityLabel={`Change file name, ${outputName}, not encrypted`}
        trailing={<Icon icon={Pencil} size="sm" tone="muted" />}
        onPress={promptStem}
      />
      {noteCount > 0 && (
        <SwitchRow
          title="Include notes"
          subtitle={`${formatCount(noteCount, 'note')} ${options.includeNotes ? 'in the ZIP' : 'left out'}`}
          value={options.includeNotes}
          onChange={(includeNotes) => updateOptions({ includeNotes })}
        />
      )}
      <SwitchRow
        title="Sign it"
        subtitle="Shows that it came from you"
        value={options.sign}
        onChange={(sign) => updateOptions({ sign })}
      />
      {isPdf && (
        <SwitchRow
          title="Original quality"
          subtitle={describeQuality(options)}
          value={options.isOriginalQuality}
          onChange={(isOriginalQuality) => updateOptions({ isOriginalQuality })}
        />
      )}
      {!isPdf && options.files.some(mayBeImage) && (
        <SwitchRow
          title="Keep photo metadata"
          subtitle={describeMetadata(options)}
          value={options.keepMetadata}
          onChange={(keepMetadata) => updateOptions({ keepMetadata })}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ group: { marginTop: SPACING.lg } });
