import Ellipsis from 'lucide-react-native/icons/ellipsis';

import { runWithProgress } from '@/components/batch/runWithProgress';
import { ActionSheet } from '@/components/files/actions/ActionSheet';
import type { FileAction } from '@/components/files/actions/FileAction';
import { isActionAvailable, type FileActionSet } from '@/components/files/actions/FileActionSet';
import { ActionBar } from '@/components/primitives/ActionBar';
import { useServices } from '@/contexts/ServicesContext';
import type { FileListing } from '@/hooks/files/useFileListing';
import { useSelection } from '@/hooks/files/useSelection';
import { showOverlay } from '@/store/overlayStore';
import { endSelection } from '@/store/selectionStore';

interface SelectionBarProps {
  listing: FileListing;
  actionSet: FileActionSet;
}

export function SelectionBar({ listing, actionSet }: SelectionBarProps) {
  const services = useServices();
  const { entryCount, loadedEntries, needsLoading, loadSample, loadAllEntries } =
    useSelection(listing);

  async function runAction(action: FileAction) {
    const selection = needsLoading
      ? await runWithProgress('Finding files', loadAllEntries)
      : loadedEntries;
    if (await action.runAction(services, selection)) endSelection();
  }

  async function showAllActions() {
    const sample = await loadSample();
    const action = await showOverlay<FileAction>((close) => (
      <ActionSheet
        actionSet={actionSet}
        selection={sample}
        entryCount={entryCount}
        onClose={close}
      />
    ));
    if (action) await runAction(action);
  }

  const { barActions, quickActions, rowActions } = actionSet;
  const hasMore = [...quickActions, ...rowActions].some((action) => !barActions.includes(action));
  const moreAction = {
    label: 'More',
    icon: Ellipsis,
    isDisabled: entryCount === 0,
    onPress: showAllActions,
  };
  return (
    <ActionBar
      actions={[
        ...barActions.map((action) => ({
          label: action.label,
          icon: action.icon,
          isDisabled: !isActionAvailable(action, loadedEntries),
          onPress: () => runAction(action),
        })),
        ...(hasMore ? [moreAction] : []),
      ]}
    />
  );
}
