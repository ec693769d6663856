import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '@/types/imaging';

export function convertPermissionResponse({
  status,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
