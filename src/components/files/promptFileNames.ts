import Pencil from 'lucide-react-native/icons/pencil';

import { runBatchAction } from '@/components/batch/runBatchAction';
import { promptName } from '@/components/directories/promptName';
import { planSeriesRenames, type SeriesRename } from '@/services/files/fileSeries';
import { renameFile } from '@/services/files/moveFile';
import type { Services } from '@/services/Services';
import { showToast } from '@/store/toastStore';
import type { FileEntry } from '@/types/files';
import { parseCaptureTime, parseFileName } from '@/utils/fileNames';
import { formatCount } from '@/utils/format';

async function runRenames(services: Services, renames: SeriesRename[]): Promise<SeriesRename[]> {
  const { results } = await runBatchAction({
    progressTitle: 'Renaming',
    pastParticiple: 'renamed',
    items: renames,
    operation: (rename) => renameFile(services, rename.id, rename.newStem).then(() => rename),
  });
  return results;
}

/** Offers Undo if `renames` replaced a name that somebody had chosen. */
function reportRenames(services: Services, renames: SeriesRename[]): void {
  const canUndo = renames.some(({ name }) => parseCaptureTime(name) === null);
  // In reverse order, each earlier name is free again when it is needed.
  const inverseRenames = renames
    .map((rename) => ({ ...rename, newStem: parseFileName(rename.name).stem }))
    .reverse();
  const undoAction = { label: 'Undo', onPress: () => runRenames(services, inverseRenames) };
  showToast({
    message: `${formatCount(renames.length, 'file')} renamed`,
    tone: 'success',
    action: canUndo ? undoAction : undefined,
  });
}

/** Asks for one name and gives it to `files`, numbered if there are several. False on Cancel. */
export async function promptFileNames(
  services: Services,
  files: FileEntry[],
  options: { title: string; confirmLabel: string; initialValue?: string },
): Promise<boolean> {
  const content = { ...options, icon: Pencil };
  const [firstFile] = files;
  if (firstFile && files.length === 1) {
    const applyName = (stem: string) => renameFile(services, firstFile.id, stem);
    return (await promptName({ ...content, applyName })) !== null;
  }

  const renames = await promptName({
    ...content,
    message: 'Each one gets this name and its page number.',
    applyName: (stem) => planSeriesRenames(services, files, stem),
  });
  if (!renames) return false;
  const completedRenames = await runRenames(services, renames);
  if (completedRenames.length > 0) reportRenames(services, completedRenames);
  return true;
}
