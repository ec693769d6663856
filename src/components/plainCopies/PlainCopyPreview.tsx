import ExternalLink from 'lucide-react-native/icons/external-link';
import File from 'lucide-react-native/icons/file';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { Text } from '@/components/primitives/Text';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import type { PlainCopyContent } from '@/services/fileCryptography/plainCopies';
import { PDF_MIME_TYPE } from '@/utils/contentTypes';

import { openCopyInOtherApp } from './plainCopyActions';
import { ZoomableImage } from './ZoomableImage';

export function PlainCopyPreview({ copy }: { copy: PlainCopyContent }) {
  const services = useServices();
  const [hasDecodeFailed, setHasDecodeFailed] = useState(false);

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
  const isPdf = copy.contentType.mimeType === PDF_MIME_TYPE;
  const message = isPdf ? 'To read it in Sealfolio, open the encrypted PDF.' : undefined;
  return (
    <EmptyState icon={File} title="This screen cannot show this file" message={message}>
      <Button
        icon={ExternalLink}
        label="Open in another app"
        onPress={() => openCopyInOtherApp(services, copy)}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ text: { paddingVertical: SPACING.md } });
