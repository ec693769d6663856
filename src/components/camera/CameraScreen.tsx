import { Notice } from '@/components/primitives/Notice';
import { RecipientChips } from '@/components/recipients/RecipientChips';
import { MediaTheme } from '@/components/shell/MediaTheme';
import { useCapture } from '@/hooks/camera/useCapture';
import { useCaptureTarget } from '@/hooks/camera/useCaptureTarget';
import { useIsOwnerKeyUnusable } from '@/hooks/camera/useUnusableKeys';

import { CaptureNotice } from './CaptureNotice';
import { CaptureView } from './CaptureView';
import { DirectoryChip } from './DirectoryChip';
import { RecipientKeyNotice } from './KeyNotices';
import { LastPhotoButton } from './LastPhotoButton';
import { SeriesChips } from './SeriesChips';

interface CameraScreenProps {
  /** The default is the root of the current location. */
  directoryId?: string;
  onClose: () => void;
}

export function CameraScreen({ directoryId, onClose }: CameraScreenProps) {
  const capture = useCapture();
  const { target, recipientKeyIds, setRecipientKeyIds, setDirectoryId } =
    useCaptureTarget(directoryId);
  const isOwnerKeyUnusable = useIsOwnerKeyUnusable();
  const recipientProps = { keyIds: recipientKeyIds, onChange: setRecipientKeyIds };

  return (
    <MediaTheme>
      <CaptureView
        capture={capture}
        target={target}
        onClose={onClose}
        directoryControl={
          target && <DirectoryChip directory={target.directory} onChange={setDirectoryId} />
        }
        recipientControl={
          <RecipientChips
            {...recipientProps}
            canSaveAsDefault
            isCentered
            isOwnerKeyUnusable={isOwnerKeyUnusable}
          />
        }
        lastPhotoControl={<LastPhotoButton capture={capture} />}
        idleControl={target && <SeriesChips capture={capture} directory={target.directory} />}
        notices={
          <>
            <CaptureNotice onRetried={capture.addRetriedFiles} />
            <RecipientKeyNotice {...recipientProps} />
            {capture.retakeFileId !== null && (
              <Notice
                message="The next photo replaces the last one."
                action={{ label: 'Cancel', onPress: () => capture.setRetakeFileId(null) }}
              />
            )}
          </>
        }
      />
    </MediaTheme>
  );
}
