import { getFileAccessibleName } from '@/components/files/fileBadges';
import { useDaysLeftLabel } from '@/hooks/files/useDaysLeftLabel';
import type { FileEntry, FileScope } from '@/types/files';

/** `context` is what a list outside the file's directory adds: its days left, or that directory. */
export function useFileContext(file: FileEntry, scope: FileScope) {
  const daysLeft = useDaysLeftLabel(file.trashedAt);
  const context = scope.type === 'directory' ? null : (daysLeft ?? file.directoryName);
  const accessibleName = [getFileAccessibleName(file), context].filter(Boolean).join(', ');
  return { accessibleName, context, daysLeft };
}
