import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { Sheet } from '@/components/primitives/Sheet';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import type { VerificationResult } from '@/services/fileCryptography/verificationResults';
import { formatCount } from '@/utils/format';

import { acceptChanges } from './acceptChanges';
import { VerificationGroupCard } from './VerificationGroupCard';
import { groupResults } from './verificationGroups';

interface VerificationSheetProps {
  initialResults: VerificationResult[];
  /** Exceeds the number of results after a failure or Cancel. */
  requestedCount: number;
  onClose: () => void;
}

export function VerificationSheet({
  initialResults,
  requestedCount,
  onClose,
}: VerificationSheetProps) {
  const services = useServices();
  const [results, setResults] = useState(initialResults);
  const partialCount =
    results.length < requestedCount ? `${results.length.toLocaleString()} of ` : '';

  async function acceptResults(changedResults: VerificationResult[]) {
    const acceptedResults = await acceptChanges(services, changedResults);
    const acceptedByFileId = new Map(acceptedResults.map((result) => [result.file.id, result]));
    setResults((current) =>
      current.map((result) => acceptedByFileId.get(result.file.id) ?? result),
    );
  }

  return (
    <Sheet
      title="Verification result"
      subtitle={`${partialCount}${formatCount(requestedCount, 'file')} checked`}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <View style={styles.groups}>
        {groupResults(results).map((group) => (
          <VerificationGroupCard key={group.status} group={group} onAccept={acceptResults} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ groups: { gap: SPACING.md, paddingTop: SPACING.md } });
