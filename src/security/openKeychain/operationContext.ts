import type { DataInput } from '@/security/KeyService';
import type { Clock, CryptoProvider } from '@/types/adapters';
import type { FileStore } from '@/types/fileStore';

import type { RequestQueue } from './RequestQueue';

export interface OperationContext {
  queue: RequestQueue;
  fileStore: FileStore;
  cryptoProvider: Pick<CryptoProvider, 'computeSha1'>;
  clock: Clock;
}

export function getInputFields(input: DataInput) {
  return 'path' in input ? { inputPath: input.path } : { inputBytes: input.bytes };
}
