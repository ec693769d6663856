import type { Device, WindowTheme } from '@/types/adapters';
import type { PermissionStatus } from '@/types/imaging';

import { FakePermission } from './FakePermission';

export class FakeDevice implements Device {
  readonly appVersion = '0.3.0';
  readonly storagePermission = new FakePermission('granted');
  vibrationCount = 0;
  appSettingsOpenCount = 0;
  isScreenCaptureBlocked = true;
  windowTheme: WindowTheme | null = null;

  async vibrateOnce(): Promise<void> {
    this.vibrationCount += 1;
  }

  async openAppSettings(): Promise<void> {
    this.appSettingsOpenCount += 1;
  }

  async getStoragePermission(): Promise<PermissionStatus> {
    return this.storagePermission.status;
  }

  requestStoragePermission(): Promise<PermissionStatus> {
    return this.storagePermission.requestPermission();
  }

  async setScreenCaptureBlocked(isBlocked: boolean): Promise<void> {
    this.isScreenCaptureBlocked = isBlocked;
  }

  async setWindowTheme(theme: WindowTheme): Promise<void> {
    this.windowTheme = theme;
  }
}
