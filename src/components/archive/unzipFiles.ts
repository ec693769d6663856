import { isRetryable } from '@/components/batch/isRetryable';
import { runWithProgress } from '@/components/batch/runWithProgress';
import { showFailures } from '@/components/batch/showFailures';
import { pickDirectory } from '@/components/directories/pickDirectory';
import { describeItems } from '@/components/transfer/describeItems';
import { DEFAULT_LOCATION } from '@/constants/locations';
import { ArchiveExtraction, type ExtractionResult } from '@/services/archive/ArchiveExtraction';
import { runBatch, type BatchFailure } from '@/services/batch/runBatch';
import type { Services } from '@/services/Services';
import type { OpenOptions } from '@/services/verification/checkFile';
import { showToast } from '@/store/toastStore';
import type { DirectoryEntry, FileEntry } from '@/types/files';
import { formatCount } from '@/utils/format';

interface NamedExtraction {
  name: string;
  extraction: ArchiveExtraction;
}

function describeResults(
  extractions: ExtractionResult[],
  directory: DirectoryEntry,
): string | undefined {
  const contents = extractions.flatMap(({ results }) => results);
  if (contents.length === 0) return undefined;
  const summary = `${formatCount(contents.length, 'file')} unzipped to ${directory.name}`;
  const encryptedCount = contents.filter(({ wasPlaintext }) => wasPlaintext).length;
  if (encryptedCount === 0) return summary;
  if (encryptedCount === contents.length) return `${summary} and encrypted`;
  return `${summary}. ${formatCount(encryptedCount, 'of them was', 'of them were')} encrypted on the way.`;
}

function listEntryFailures({ failures }: ExtractionResult): BatchFailure<{ name: string }>[] {
  return failures.map(({ item, error }) => ({ item: { name: item.rawName || 'No name' }, error }));
}

/** Resolves to whether any file was unzipped. */
async function runExtractions(
  items: NamedExtraction[],
  directory: DirectoryEntry,
): Promise<boolean> {
  const batch = await runWithProgress('Unzipping', (control) =>
    runBatch(items, ({ extraction }) => extraction.extractEntries(control), {
      signal: control.signal,
    }),
  );
  const message = describeResults(batch.results, directory);
  const hasResults = message !== undefined;
  const failures = [...batch.failures, ...batch.results.flatMap(listEntryFailures)];

  if (failures.length > 0) {
    const title = `${formatCount(failures.length, 'file')} could not be unzipped`;
    const canRetry = failures.some(isRetryable);
    if (await showFailures({ title, message, failures, canRetry })) {
      return (await runExtractions(items, directory)) || hasResults;
    }
  } else if ([batch, ...batch.results].some(({ isCanceled }) => isCanceled)) {
    if (message) showToast({ message: `Stopped early. ${message}`, tone: 'warning' });
  } else {
    showToast({ message: message ?? 'There were no files to unzip', tone: 'success' });
  }
  return hasResults;
}

/** Asks for a directory and unzips `files` into it. Resolves to it, or to null if it gained no file. */
export async function unzipFiles(
  services: Services,
  files: FileEntry[],
  options?: OpenOptions,
): Promise<DirectoryEntry | null> {
  const directory = await pickDirectory({
    title: `Unzip ${describeItems(files)}`,
    subtitle: 'Choose a folder',
    confirmLabel: 'Unzip here',
    initialDirectoryId: files[0]?.directoryId ?? DEFAULT_LOCATION,
  });
  if (!directory) return null;

  const items = files.map(({ id, name }) => ({
    name,
    extraction: new ArchiveExtraction(services, {
      ...options,
      fileId: id,
      directoryId: directory.id,
    }),
  }));
  return (await runExtractions(items, directory)) ? directory : null;
}
