import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { showMessageDialog } from '@/components/primitives/dialogs/showMessageDialog';
import { ListRow } from '@/components/primitives/ListRow';
import { RowGroup } from '@/components/primitives/RowGroup';
import type { BatchFailure } from '@/services/batch/runBatch';
import { getUserMessage } from '@/utils/errors';

import { PagedItems } from './PagedItems';

type NamedFailure = BatchFailure<{ name: string }>;

interface FailureReport {
  title: string;
  /** What did succeed, or the next step. */
  message?: string;
  failures: NamedFailure[];
  canRetry: boolean;
}

function renderFailures(failures: NamedFailure[]) {
  return (
    <RowGroup>
      {failures.map(({ item, error }, index) => (
        <ListRow key={index} title={item.name} subtitle={getUserMessage(error)} />
      ))}
    </RowGroup>
  );
}

/** Names each failed item and its cause. Resolves to true if the user asks to retry them. */
export async function showFailures({
  failures,
  canRetry,
  ...text
}: FailureReport): Promise<boolean> {
  const content = {
    ...text,
    icon: TriangleAlert,
    tone: 'warning',
    children: <PagedItems items={failures} renderItems={renderFailures} />,
  } as const;
  if (canRetry) {
    return showConfirmation({
      ...content,
      confirmLabel: 'Retry',
      cancelLabel: 'Close',
      isPersistent: true,
    });
  }
  await showMessageDialog(content);
  return false;
}
