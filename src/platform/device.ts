import Constants from 'expo-constants';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Linking } from 'react-native';

import type { Device } from '@/types/adapters';

import { setScreenCaptureBlocked, setWindowTheme } from './activityWindow';
import { convertPermissionResponse } from './permissions';

/** Limits expo-media-library to WRITE_EXTERNAL_STORAGE, which is declared up to API 29. */
const WRITE_ONLY = true;

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  // An impact is one pulse; `notificationAsync` gives two or three.
  vibrateOnce: () => impactAsync(ImpactFeedbackStyle.Heavy),
  openAppSettings: () => Linking.openSettings(),
  getStoragePermission: () => getPermissionsAsync(WRITE_ONLY).then(convertPermissionResponse),
  requestStoragePermission: () =>
    requestPermissionsAsync(WRITE_ONLY).then(convertPermissionResponse),
  setScreenCaptureBlocked,
  setWindowTheme,
};
