import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { RowGroup } from '@/components/primitives/RowGroup';
import type { PressHandler } from '@/components/primitives/types';
import { FormWarningRow } from '@/components/viewer/FormWarningRow';
import { PdfView } from '@/components/viewer/PdfView';
import { SPACING } from '@/constants/layout';
import type { PlainCopyContent } from '@/services/fileCryptography/plainCopies';

interface PlainCopyPdfProps {
  copy: PlainCopyContent;
  onOpenInOtherApp: PressHandler;
}

export function PlainCopyPdf({ copy, onOpenInOtherApp }: PlainCopyPdfProps) {
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <>
      <PdfView
        source={copy}
        pageIndex={pageIndex}
        onMoveToIndex={setPageIndex}
        onOpenInOtherApp={onOpenInOtherApp}
      />
      {copy.hasForm && (
        <RowGroup style={styles.warning}>
          <FormWarningRow onOpenInOtherApp={onOpenInOtherApp} />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ warning: { marginHorizontal: SPACING.screen } });
