import { create } from 'zustand';

import { useSetting } from '@/hooks/useSetting';
import type { Settings } from '@/services/settings/settingsSchema';
import type { FileScope } from '@/types/files';

export type ListLayout = Settings['layout'];

const useSearchLayoutStore = create<{ layout: ListLayout }>(() => ({ layout: 'list' }));

function setSearchLayout(layout: ListLayout): void {
  useSearchLayoutStore.setState({ layout });
}

/** Search starts as a list, which has room for each result's directory. The rest share a setting. */
export function useListLayout(scopeType: FileScope['type']) {
  const sharedState = useSetting('layout');
  const { layout } = useSearchLayoutStore();
  return scopeType === 'search' ? ([layout, setSearchLayout] as const) : sharedState;
}
