import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { SelectedFile } from '@/services/files/expandSelection';
import { getDisplayName } from '@/utils/attachmentNames';

/** Moves a page any distance with two presses: one on the page and one on its new position. */
export function usePageOrder(pages: SelectedFile[], onChange: (pages: SelectedFile[]) => void) {
  const [selectedPage, setSelectedPage] = useState<SelectedFile | null>(null);

  function movePage(page: SelectedFile, targetIndex: number) {
    const nextPages = pages.filter(({ id }) => id !== page.id);
    nextPages.splice(targetIndex, 0, page);
    onChange(nextPages);
    setSelectedPage(null);
    AccessibilityInfo.announceForAccessibility(
      `${getDisplayName(page.name)} is page ${targetIndex + 1}`,
    );
  }

  function pressPage(page: SelectedFile, index: number) {
    if (selectedPage) movePage(selectedPage, index);
    else setSelectedPage(page);
  }

  function reversePages() {
    onChange([...pages].reverse());
    AccessibilityInfo.announceForAccessibility('Order reversed');
  }

  return { selectedPage, movePage, pressPage, reversePages };
}
