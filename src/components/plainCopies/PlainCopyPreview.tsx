import File from 'lucide-react-native/icons/file';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/primitives/EmptyState';
import { Text } from '@/components/primitives/Text';
import { describePdfFailure } from '@/components/viewer/failureDescription';
import { OpenInOtherAppButton } from '@/components/viewer/OpenInOtherAppButton';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import type { PlainCopyContent } from '@/services/fileCryptography/plainCopies';

import { openCopyInOtherApp } from './plainCopyActions';
import { PlainCopyPdf } from './PlainCopyPdf';
import { ZoomableImage } from './ZoomableImage';

export function PlainCopyPreview({ copy }: { copy: PlainCopyContent }) {
  const services = useServices();
  const [hasDecodeFailed, setHasDecodeFailed] = useState(false);
  const openInOtherApp = () => openCopyInOtherApp(services, copy);

  if (copy.contentType.kind === 'photo' && !hasDecodeFailed) {
    const uri = services.fileStore.getImageUri(copy.path);
    return <ZoomableImage uri={uri} label={copy.name} onError={() => setHasDecodeFailed(true)} />;
  }
  if (copy.text !== null) {
    return (
      <ScrollView contentContainerStyle={styles.text}>
        <Text selectable variant="editor">
          {copy.text}
        </Text>
      </ScrollView>
    );
  }
  if (copy.pageCount > 0) return <PlainCopyPdf copy={copy} onOpenInOtherApp={openInOtherApp} />;
  const description = copy.pdfError
    ? describePdfFailure(copy.pdfError)
    : { title: 'Sealfolio cannot show this file' };
  return (
    <EmptyState icon={File} {...description}>
      <OpenInOtherAppButton onPress={openInOtherApp} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ text: { paddingVertical: SPACING.md } });
