import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { FileThumbnail } from '@/components/files/FileThumbnail';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { CaptureController } from '@/hooks/camera/useCapture';
import type { FileEntry } from '@/types/files';
import { formatCount } from '@/utils/format';

import { SIDE_CONTROL_SIZE } from './cameraLayout';
import { PhotoReview } from './PhotoReview';

/** The latest photo with the count of photos taken. It opens the review of that photo. */
export function LastPhotoButton({ capture }: { capture: CaptureController }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [reviewedFile, setReviewedFile] = useState<FileEntry | null>(null);
  const { files, burst, setRetakeFileId } = capture;
  const lastFile = files.at(-1);
  if (!lastFile) return null;

  function closeReview(retakeFileId: string | null) {
    setRetakeFileId(retakeFileId);
    setReviewedFile(null);
  }

  return (
    <View>
      <Touchable
        label={`Review last photo, ${formatCount(files.length, 'photo')} taken`}
        aria-busy={burst !== null}
        isDisabled={burst !== null}
        onPress={() => setReviewedFile(lastFile)}
        style={styles.thumbnail}
      >
        <FileThumbnail file={lastFile} size={SIDE_CONTROL_SIZE} />
      </Touchable>
      <View aria-hidden style={styles.badge}>
        <Text variant="label" tone="onPrimary" align="center">
          {files.length}
        </Text>
      </View>
      {reviewedFile && isFocused && (
        <PhotoReview
          file={reviewedFile}
          onKeep={() => closeReview(null)}
          onRetake={() => closeReview(reviewedFile.id)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: { borderRadius: RADII.tile },
  badge: {
    position: 'absolute',
    top: -SPACING.sm,
    right: -SPACING.sm,
    minWidth: SPACING.xl,
    paddingHorizontal: SPACING.xs,
    borderWidth: SPACING.xxs,
    borderColor: colors.background,
    borderRadius: RADII.full,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
