import Pencil from 'lucide-react-native/icons/pencil';

import { runBatchAction } from '@/components/batch/runBatchAction';
import { promptName } from '@/components/directories/promptName';
import { planSeriesRenames } from '@/services/files/fileSeries';
import { renameFile } from '@/services/files/moveFile';
import type { Services } from '@/services/Services';
import type { FileEntry } from '@/types/files';
import { formatCount } from '@/utils/format';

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
  await runBatchAction({
    progressTitle: 'Renaming',
    pastParticiple: 'renamed',
    items: renames,
    operation: ({ id, newStem }) => renameFile(services, id, newStem),
    describeResults: ({ length }) => `${formatCount(length, 'file')} renamed`,
  });
  return true;
}
