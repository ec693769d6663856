import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { runBatchAction } from '@/components/batch/runBatchAction';
import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { describeItems } from '@/components/transfer/describeItems';
import {
  acceptChange,
  type VerificationResult,
} from '@/services/fileCryptography/verificationResults';
import type { Services } from '@/services/Services';

import { describeListedRecipients } from './describeListedRecipients';

/** Asks first. Resolves to the new results of the files that were accepted. */
export async function acceptChanges(
  services: Services,
  changedResults: VerificationResult[],
): Promise<VerificationResult[]> {
  const files = changedResults.map(({ file }) => file);
  const names = await describeListedRecipients(services, files);
  const recipientNotice = names ? ` The new version is also addressed to ${names}.` : '';
  const isConfirmed = await showConfirmation({
    icon: TriangleAlert,
    tone: 'error',
    title: `Accept the change to ${describeItems(files)}?`,
    message: `Sealfolio will stop warning about it.${recipientNotice} Accept only a change that you expected.`,
    confirmLabel: 'Accept this version',
  });
  if (!isConfirmed) return [];
  const { results } = await runBatchAction({
    progressTitle: 'Accepting',
    pastParticiple: 'accepted',
    items: changedResults.map((result) => ({ name: result.file.name, result })),
    operation: ({ result }) => acceptChange(services, result),
  });
  return results;
}
