import BadgeCheck from 'lucide-react-native/icons/badge-check';

import { runBatchAction } from '@/components/batch/runBatchAction';
import { createRecursiveAction } from '@/components/fileCryptography/createRecursiveAction';
import { VerificationSheet } from '@/components/fileCryptography/VerificationSheet';
import {
  listVerificationTargets,
  verifyTarget,
} from '@/services/fileCryptography/verificationResults';
import { showOverlay } from '@/store/overlayStore';

export const verifyAction = createRecursiveAction({
  label: 'Verify',
  icon: BadgeCheck,
  isEligible: () => true,
  emptyMessage: 'There are no files here to verify.',
  async runOnFiles(services, files) {
    const items = await listVerificationTargets(services, files);
    const { results } = await runBatchAction({
      progressTitle: 'Verifying',
      pastParticiple: 'checked',
      items,
      operation: (file) => verifyTarget(services, file),
    });
    if (results.length > 0) {
      await showOverlay(
        (close) => (
          <VerificationSheet
            initialResults={results}
            requestedCount={items.length}
            onClose={() => close(null)}
          />
        ),
        { isPersistent: true },
      );
    }
    return true;
  },
});
