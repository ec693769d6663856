import ExternalLink from 'lucide-react-native/icons/external-link';

import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';

export function confirmOpenInOtherApp(): Promise<boolean> {
  return showConfirmation({
    icon: ExternalLink,
    tone: 'warning',
    title: 'Open in another app?',
    message:
      'That app gets a copy that is not encrypted, and it could keep it. Sealfolio removes its own plain copy a minute after you leave.',
    confirmLabel: 'Open',
  });
}
