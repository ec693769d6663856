import type { IncomingFileSource } from '@/types/documents';

import { incomingFileModule } from '../../modules/app-storage';
import { queryExternalFile } from './externalFiles';
import { mapStorageErrors } from './nativeErrors';

export const incomingFileSource: IncomingFileSource = {
  async takeFiles() {
    const uris = await mapStorageErrors(() => incomingFileModule.takeUris());
    return Promise.all(uris.map(queryExternalFile));
  },

  addListener(listener) {
    const subscription = incomingFileModule.addListener('onUrisReceived', listener);
    return () => subscription.remove();
  },
};
