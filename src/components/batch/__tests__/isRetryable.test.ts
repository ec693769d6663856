import { isRetryable } from '@/components/batch/isRetryable';
import { AppError } from '@/utils/errors';

test.each(['importNotOpenPgp', 'fileAlreadyEncrypted', 'zipEntryDamaged'] as const)(
  'does not offer a retry for %s, whose cause lies in the file',
  (code) => {
    expect(isRetryable({ error: new AppError(code, 'test failure') })).toBe(false);
  },
);

test.each(['diskFull', 'keyManagerTimeout', 'unexpected'] as const)(
  'offers a retry for %s',
  (code) => {
    expect(isRetryable({ error: new AppError(code, 'test failure') })).toBe(true);
  },
);
