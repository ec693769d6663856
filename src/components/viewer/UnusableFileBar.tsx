import { copyOutAction } from '@/components/files/actions/copyOutAction';
import { deleteAction } from '@/components/files/actions/deleteAction';
import { ActionBar } from '@/components/primitives/ActionBar';
import { useServices } from '@/contexts/ServicesContext';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import type { FileEntry } from '@/types/files';
import { selectFile } from '@/utils/selection';

/** The actions that remain for a note or a ZIP that did not open, is `invalid` or holds nothing. */
export function UnusableFileBar({ file }: { file: FileEntry }) {
  const services = useServices();
  const closeScreen = useCloseScreen();
  const selection = selectFile(file);

  async function deleteAndClose() {
    if (await deleteAction.runAction(services, selection)) closeScreen();
  }

  return (
    <ActionBar
      actions={[
        { ...copyOutAction, onPress: () => copyOutAction.runAction(services, selection) },
        { ...deleteAction, onPress: deleteAndClose },
      ]}
    />
  );
}
