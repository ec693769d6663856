import type { LucideIcon } from 'lucide-react-native';

import type { Services } from '@/services/Services';
import type { FileSelection } from '@/types/files';

/** One row of the action table that the selection bar, the action sheet and Viewer share. */
export interface FileAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  isAvailable(selection: FileSelection): boolean;
  /**
   * Asks what it needs, does the work and reports the result. It resolves to false if the user
   * backed out before any work, and then the selection stays. The caller shows a rejection.
   */
  runAction(services: Services, selection: FileSelection): Promise<boolean>;
}
