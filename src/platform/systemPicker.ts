import { getDocumentAsync } from 'expo-document-picker';

import type { SystemPicker } from '@/types/documents';

import { pickerModule } from '../../modules/app-storage';
import { normalizeSize, queryExternalFile } from './externalFiles';
import { mapStorageErrors } from './nativeErrors';

export const systemPicker: SystemPicker = {
  async pickFiles() {
    const { assets } = await mapStorageErrors(() =>
      // The library's copy would be plaintext in a directory that nothing purges.
      getDocumentAsync({ multiple: true, copyToCacheDirectory: false }),
    );
    return (assets ?? []).map(({ uri, name, size }) => ({
      uri,
      name,
      sizeBytes: normalizeSize(size),
    }));
  },

  async pickSaveTarget(fileName) {
    const uri = await mapStorageErrors(() => pickerModule.pickSaveTarget(fileName));
    return uri === null ? null : queryExternalFile(uri);
  },

  async pickDirectory({ persistAccess }) {
    const uri = await mapStorageErrors(() => pickerModule.pickDirectory(persistAccess));
    if (uri === null) return null;
    const { name } = await queryExternalFile(uri);
    return { uri, name };
  },
};
