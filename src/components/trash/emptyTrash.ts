import { runBatchAction } from '@/components/batch/runBatchAction';
import type { Services } from '@/services/Services';
import { deleteTrashItem } from '@/services/trash/deleteForever';
import { listAllTrashItems } from '@/services/trash/scanTrash';
import { formatCount } from '@/utils/format';

import { confirmPermanentDeletion } from './confirmPermanentDeletion';

export async function emptyTrash(services: Services): Promise<void> {
  const items = await listAllTrashItems(services);
  const explanation = `${formatCount(items.length, 'item')} will be deleted forever.`;
  if (!(await confirmPermanentDeletion('Empty trash?', explanation))) return;
  await runBatchAction({
    progressTitle: 'Emptying trash',
    pastParticiple: 'deleted',
    items,
    operation: ({ id }) => deleteTrashItem(services, id),
    describeResults: ({ length }) => `${formatCount(length, 'item')} deleted forever`,
  });
}
