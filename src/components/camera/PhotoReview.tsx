import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet } from 'react-native';

import { BottomBar } from '@/components/primitives/BottomBar';
import { Button } from '@/components/primitives/Button';
import { FullScreenLayer } from '@/components/primitives/FullScreenLayer';
import { Screen } from '@/components/primitives/Screen';
import { ScreenHeader } from '@/components/primitives/ScreenHeader';
import { OpenFailure } from '@/components/viewer/OpenFailure';
import { PhotoPager } from '@/components/viewer/PhotoPager';
import { useContentLoader } from '@/hooks/viewer/useContentLoader';
import type { FileEntry } from '@/types/files';

interface PhotoReviewProps {
  file: FileEntry;
  onKeep: () => void;
  onRetake: () => void;
}

const TITLE = 'Last photo';

/** Shows the stored file, decrypted as in Viewer, above the running camera. */
export function PhotoReview({ file, onKeep, onRetake }: PhotoReviewProps) {
  const position = { file, previousFile: null, nextFile: null, index: 0, fileCount: 1 };
  const { loader, resultsByFileId } = useContentLoader(position);
  const result = resultsByFileId.get(file.id);

  return (
    <FullScreenLayer label={TITLE} onBack={onKeep}>
      <Screen
        isPadded={false}
        header={
          <ScreenHeader
            title={TITLE}
            subtitle={result?.status === 'failed' ? undefined : 'Zoom in to check that it is sharp'}
            onBack={onKeep}
          />
        }
        bottomBar={
          <BottomBar>
            <Button
              label="Retake"
              icon={RotateCcw}
              variant="neutral"
              onPress={onRetake}
              style={styles.fill}
            />
            <Button label="Keep" onPress={onKeep} style={styles.fill} />
          </BottomBar>
        }
      >
        {result?.status === 'failed' ? (
          <OpenFailure
            file={file}
            error={result.error}
            onRetry={(options) => loader.retryCurrentFile(options)}
          />
        ) : (
          <PhotoPager
            position={position}
            resultsByFileId={resultsByFileId}
            onMoveToIndex={() => undefined}
            onDecodeFailure={(content) => loader.reportDecodeFailure(content)}
          />
        )}
      </Screen>
    </FullScreenLayer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
