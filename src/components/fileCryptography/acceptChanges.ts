import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { runBatchAction } from '@/components/batch/runBatchAction';
import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { describeItems } from '@/components/transfer/describeItems';
import {
  acceptChange,
  type VerificationResult,
} from '@/services/fileCryptography/verificationResults';
import type { Services } from '@/services/Services';
import type { FileEntry } from '@/types/files';

import { describeListedRecipients } from './describeListedRecipients';

/** `files` must come from the check whose version is accepted, so that its recipients are named. */
export async function confirmAcceptance(services: Services, files: FileEntry[]): Promise<boolean> {
  const names = await describeListedRecipients(services, files);
  const recipientNotice = names ? ` The new version is also addressed to ${names}.` : '';
  return showConfirmation({
    icon: TriangleAlert,
    tone: 'error',
    title: `Accept the change to ${describeItems(files)}?`,
    message: `It was made outside Sealfolio.${recipientNotice} Accepting ends the warning, so accept only a change that you expected.`,
    confirmLabel: 'Accept this version',
  });
}

/** Asks first. Resolves to the new results of the files that were accepted. */
export async function acceptChanges(
  services: Services,
  changedResults: VerificationResult[],
): Promise<VerificationResult[]> {
  const files = changedResults.map(({ file }) => file);
  if (!(await confirmAcceptance(services, files))) return [];
  const { results } = await runBatchAction({
    progressTitle: 'Accepting',
    pastParticiple: 'accepted',
    items: changedResults.map((result) => ({ name: result.file.name, result })),
    operation: ({ result }) => acceptChange(services, result),
  });
  return results;
}
