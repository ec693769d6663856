import type { StorageLocation } from '@/types/files';

export const DEFAULT_LOCATION = 'appPublic' satisfies StorageLocation;

export const LOCATION_NAMES: Record<StorageLocation, string> = {
  appPublic: 'App folder',
  private: 'Private folder',
  download: 'Download',
  pictures: 'Pictures',
  dcim: 'DCIM',
};
