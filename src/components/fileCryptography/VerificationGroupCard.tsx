import { getPlaintextLabel } from '@/components/files/fileBadges';
import { Button } from '@/components/primitives/Button';
import { ListRow } from '@/components/primitives/ListRow';
import { RowGroup } from '@/components/primitives/RowGroup';
import { useVisibleItems } from '@/hooks/useVisibleItems';
import type { VerificationResult } from '@/services/fileCryptography/verificationResults';
import { getDisplayName } from '@/utils/attachmentNames';
import { formatCount } from '@/utils/format';
import { getSignerName } from '@/utils/keyNames';

import type { VerificationGroup } from './verificationGroups';

const INITIAL_ROW_COUNT = 5;

interface VerificationGroupCardProps {
  group: VerificationGroup;
  onAccept: (results: VerificationResult[]) => Promise<void>;
}

function describeResult({ file, signer, status }: VerificationResult): string | undefined {
  const clauses: string[] = [];
  if (file.signerKeyId) clauses.push(`Signed by ${getSignerName(file.signerKeyId, signer)}`);
  else if (status === 'changed') clauses.push('Unsigned');
  if (file.containsPlaintext) clauses.push(getPlaintextLabel(file));
  return status === 'damaged' ? undefined : clauses.join(' · ');
}

export function VerificationGroupCard({ group, onAccept }: VerificationGroupCardProps) {
  const { icon, tone, title, message, status, results } = group;
  const { visibleItems, nextPageSize, showNextPage } = useVisibleItems(results, INITIAL_ROW_COUNT);
  const canAccept = status === 'changed';

  function renderResult(result: VerificationResult) {
    const name = getDisplayName(result.file.name);
    const acceptButton = canAccept && (
      <Button
        isCompact
        variant="tonal"
        label="Accept"
        accessibilityLabel={`Accept ${name}`}
        onPress={() => onAccept([result])}
      />
    );
    return (
      <ListRow
        key={result.file.id}
        title={name}
        subtitle={describeResult(result)}
        trailing={acceptButton}
      />
    );
  }

  return (
    <RowGroup role="group" aria-label={title}>
      <ListRow
        icon={icon}
        iconTone={tone}
        title={title}
        subtitle={message}
        valueText={formatCount(results.length, 'file')}
      />
      {visibleItems.map(renderResult)}
      {nextPageSize > 0 && <Button variant="text" label="Show more" onPress={showNextPage} />}
      {canAccept && results.length > 1 && (
        <Button variant="text" label="Accept all" onPress={() => onAccept(results)} />
      )}
    </RowGroup>
  );
}
