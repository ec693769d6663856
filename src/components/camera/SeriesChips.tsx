import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { runMove } from '@/components/files/actions/moveAction';
import { promptFileNames } from '@/components/files/promptFileNames';
import { Chip } from '@/components/primitives/Chip';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import type { CaptureController } from '@/hooks/camera/useCapture';
import { getSeriesName, listLastSeries } from '@/services/files/fileSeries';
import type { DirectoryEntry } from '@/types/files';
import { formatCount } from '@/utils/format';

interface SeriesChipsProps {
  capture: CaptureController;
  /** The directory of the next photo. */
  directory: DirectoryEntry;
}

/** Offers to name the pages that were just taken, and to move them if the directory has changed. */
export function SeriesChips({ capture, directory }: SeriesChipsProps) {
  const services = useServices();
  const files = listLastSeries(capture.files);
  const [firstFile] = files;
  if (!firstFile || capture.retakeFileId !== null) return null;
  const countText = formatCount(files.length, 'photo');
  const promptOptions = { title: `Name ${countText}`, confirmLabel: 'Save' };

  return (
    <View style={styles.row}>
      {getSeriesName(firstFile) === '' && (
        <Chip
          isOutlined
          icon={Pencil}
          label={promptOptions.title}
          onPress={() => promptFileNames(services, files, promptOptions).then(capture.reloadFiles)}
        />
      )}
      {firstFile.directoryId !== directory.id && (
        <Chip
          isOutlined
          icon={FolderInput}
          label={`Move ${countText} to ${directory.name}`}
          onPress={() => runMove(services, files, directory).then(capture.reloadFiles)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.md },
});
