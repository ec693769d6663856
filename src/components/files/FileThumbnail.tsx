import type { LucideIcon } from 'lucide-react-native';
import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/primitives/Icon';
import { PrivateImage } from '@/components/primitives/PrivateImage';
import { Text } from '@/components/primitives/Text';
import { TONES, type Tone } from '@/constants/colors';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useThumbnailUri } from '@/hooks/files/useThumbnailUri';
import type { FileEntry, FileKind } from '@/types/files';
import { parseFileName } from '@/utils/fileNames';

export const KIND_APPEARANCES: Record<FileKind, { icon: LucideIcon; tone: Tone }> = {
  photo: { icon: Image, tone: 'muted' },
  note: { icon: FileText, tone: 'warning' },
  zip: { icon: FileArchive, tone: 'primary' },
  document: { icon: File, tone: 'muted' },
};

interface FileThumbnailProps {
  file: FileEntry;
  /** The edge of the square. */
  size?: number | '100%';
}

/** Shows the cached thumbnail of `file`, or the icon of its kind. */
export function FileThumbnail({ file, size = SIZES.rowThumbnail }: FileThumbnailProps) {
  const uri = useThumbnailUri(file);
  const { icon, tone } = KIND_APPEARANCES[file.kind];
  const backgroundColor = useTheme().colors[TONES[tone].container];
  // The display name has no extension, so nothing else tells a PDF from a spreadsheet.
  const typeLabel =
    file.kind === 'document' ? parseFileName(file.name).innerExtension.slice(1) : '';
  return (
    <View aria-hidden style={[styles.frame, { width: size, backgroundColor }]}>
      {uri ? (
        <PrivateImage
          uri={uri}
          recyclingKey={file.thumbnailId}
          contentFit="cover"
          contentPosition={file.kind === 'document' ? 'top' : 'center'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={icon} tone={tone} size={size === '100%' ? 'xxl' : 'lg'} />
      )}
      {typeLabel !== '' && (
        <Text
          variant="badge"
          maxFontSizeMultiplier={1}
          style={uri !== null && [styles.imageLabel, { backgroundColor }]}
        >
          {typeLabel.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    overflow: 'hidden',
  },
  imageLabel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
    borderTopLeftRadius: RADII.badge,
  },
});
