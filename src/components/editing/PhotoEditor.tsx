import RotateCcwSquare from 'lucide-react-native/icons/rotate-ccw-square';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { runBatchAction } from '@/components/batch/runBatchAction';
import { openFile } from '@/components/files/openFile';
import { ActionBar } from '@/components/primitives/ActionBar';
import { confirmDiscard } from '@/components/primitives/dialogs/confirmDiscard';
import { EmptyState } from '@/components/primitives/EmptyState';
import { Screen } from '@/components/primitives/Screen';
import { ScreenHeader } from '@/components/primitives/ScreenHeader';
import { DecryptionSpinner } from '@/components/viewer/DecryptionSpinner';
import { OpenFailure } from '@/components/viewer/OpenFailure';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { useServices } from '@/contexts/ServicesContext';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useExclusiveHandler } from '@/hooks/useExclusiveHandler';
import { useScreenBackHandler } from '@/hooks/useScreenBackHandler';
import { useContentLoader } from '@/hooks/viewer/useContentLoader';
import {
  hasChanges,
  INITIAL_EDIT,
  rotateClockwise,
  rotateCounterclockwise,
} from '@/services/editing/photoEdit';
import { saveEditedCopy } from '@/services/editing/saveEditedCopy';
import { REOPEN_OPTIONS } from '@/services/viewer/viewerContent';
import type { ViewerPosition } from '@/services/viewer/ViewerCursor';
import { getDisplayName } from '@/utils/attachmentNames';

import { confirmCopyLosses } from './confirmCopyLosses';
import { EditCanvas } from './EditCanvas';

export function PhotoEditor({ position }: { position: ViewerPosition }) {
  const services = useServices();
  const closeScreen = useCloseScreen();
  const { file } = position;
  const [edit, setEdit] = useState(INITIAL_EDIT);
  const { loader, resultsByFileId } = useContentLoader(position);
  const result = resultsByFileId.get(file.id);
  const isEditable = result?.status === 'loaded' && file.sigStatus !== 'invalid';
  const isDirty = hasChanges(edit);

  const requestClose = useExclusiveHandler(async () => {
    if (!isDirty || (await confirmDiscard('Keep editing'))) closeScreen();
  });
  useScreenBackHandler(requestClose);

  async function saveAndOpenCopy() {
    const request = { ...REOPEN_OPTIONS, edit, confirmLosses: confirmCopyLosses };
    const { results } = await runBatchAction({
      progressTitle: 'Saving a copy',
      pastParticiple: 'saved',
      items: [file],
      operation: ({ id }, signal) => saveEditedCopy(services, id, { ...request, signal }),
      describeResults: () => 'Copy saved beside the original',
    });
    const [copy] = results;
    if (!copy) return;
    closeScreen();
    openFile(copy);
  }

  function renderBody() {
    if (!result) return <DecryptionSpinner />;
    if (result.status === 'failed') {
      return (
        <OpenFailure
          file={file}
          error={result.error}
          onRetry={(options) => loader.retryCurrentFile(options)}
        />
      );
    }
    if (!isEditable) {
      return (
        <EmptyState
          icon={TriangleAlert}
          tone="error"
          title={ERROR_MESSAGES.fileInvalid}
          message="A copy would hide that. Restore it from a backup or ask for a new one."
        />
      );
    }
    return (
      <EditCanvas
        uri={services.fileStore.getImageUri(result.plaintextPath ?? file.path)}
        edit={edit}
        onCropChange={(crop) => setEdit({ ...edit, crop })}
        onDecodeFailure={() => loader.reportDecodeFailure(result)}
      />
    );
  }

  const actions = [
    { label: 'Rotate left', icon: RotateCcwSquare, onPress: () => setEdit(rotateCounterclockwise) },
    { label: 'Rotate right', icon: RotateCwSquare, onPress: () => setEdit(rotateClockwise) },
    { label: 'Reset', icon: Undo2, isDisabled: !isDirty, onPress: () => setEdit(INITIAL_EDIT) },
  ];
  return (
    <Screen
      isPadded={false}
      header={
        <ScreenHeader
          title="Rotate and crop"
          subtitle={getDisplayName(file.name)}
          onClose={requestClose}
          primaryAction={{
            label: 'Save copy',
            isDisabled: !isEditable || !isDirty,
            onPress: saveAndOpenCopy,
          }}
        />
      }
      bottomBar={isEditable && <ActionBar actions={actions} />}
    >
      {renderBody()}
    </Screen>
  );
}
