import { runBatchAction } from '@/components/batch/runBatchAction';
import { runWithProgress } from '@/components/batch/runWithProgress';
import { expandSelection } from '@/services/files/expandSelection';
import { refreshFile } from '@/services/scan/reconcileFiles';
import type { Services } from '@/services/Services';
import {
  exportToDirectory,
  exportToSaveTarget,
  type ExportSource,
} from '@/services/transfer/exportFile';
import { prepareExport, type ExportContent } from '@/services/transfer/prepareExport';
import { showToast } from '@/store/toastStore';
import type { FileSelection } from '@/types/files';
import { formatCount } from '@/utils/format';
import { getSingleFile } from '@/utils/selection';

import { confirmPlaintextExport, confirmUnexpectedPlaintext } from './confirmPlaintextExport';

const BATCH_TEXT = {
  progressTitle: 'Copying out',
  pastParticiple: 'copied out',
  describeResults: (results: unknown[]) => `${formatCount(results.length, 'file')} copied out`,
};

function confirmPlaintext(name: string): Promise<boolean> {
  return confirmUnexpectedPlaintext(name, 'Copy out');
}

async function copyToSaveTarget(services: Services, file: ExportSource): Promise<boolean> {
  if (!(await confirmPlaintextExport([file], 'Copy out'))) return false;
  const { results } = await runBatchAction({
    ...BATCH_TEXT,
    items: [file],
    operation: (item) => exportToSaveTarget(services, item, confirmPlaintext),
  });
  return results.length > 0;
}

async function copyToDirectory(services: Services, content: ExportContent): Promise<boolean> {
  if (!(await confirmPlaintextExport(content.files, 'Copy out'))) return false;
  const directory = await services.systemPicker.pickDirectory({ persistAccess: false });
  if (!directory) return false;

  const items = await runWithProgress(BATCH_TEXT.progressTitle, ({ signal }) =>
    prepareExport(services, content, directory.uri, signal),
  );
  if (items.length === 0) {
    const directories = formatCount(content.directoryPaths.length, 'empty folder');
    showToast({ tone: 'success', message: `${directories} copied out` });
    return true;
  }
  await runBatchAction({
    ...BATCH_TEXT,
    items,
    operation: (item) => exportToDirectory(services, item, confirmPlaintext),
  });
  return true;
}

/** Copies exactly `files` out of the app. Resolves to false if the user backs out. */
export function copyOutFiles(services: Services, files: ExportSource[]): Promise<boolean> {
  const [firstFile] = files;
  return firstFile && files.length === 1
    ? copyToSaveTarget(services, firstFile)
    : copyToDirectory(services, { files, directoryPaths: [] });
}

/** Copies out one file alone, or a larger selection with its notes, signatures and structure. */
export async function copyOutSelection(
  services: Services,
  selection: FileSelection,
): Promise<boolean> {
  const file = getSingleFile(selection);
  if (file) return copyToSaveTarget(services, await refreshFile(services, file.id));

  const content = await runWithProgress(BATCH_TEXT.progressTitle, ({ signal }) =>
    expandSelection(services, selection, { includeAttachments: true, signal }),
  );
  return copyToDirectory(services, content);
}
