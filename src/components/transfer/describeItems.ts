import { isDirectoryItem, type SelectionItem } from '@/services/transfer/selectionItems';
import { getDisplayName } from '@/utils/attachmentNames';
import { formatCount, formatList } from '@/utils/format';

/** Returns "2 folders and 1 file". A count of zero is left out. */
export function describeCounts(directoryCount: number, fileCount: number): string {
  return formatList([
    ...(directoryCount > 0 ? [formatCount(directoryCount, 'folder')] : []),
    ...(fileCount > 0 ? [formatCount(fileCount, 'file')] : []),
  ]);
}

/** Names a single item and counts several. */
export function describeItems(items: SelectionItem[]): string {
  const [firstItem] = items;
  if (firstItem && items.length === 1) {
    return `“${isDirectoryItem(firstItem) ? firstItem.name : getDisplayName(firstItem.name)}”`;
  }
  const directoryCount = items.filter(isDirectoryItem).length;
  return describeCounts(directoryCount, items.length - directoryCount);
}
