import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const STORAGE_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

// From API 30 these permissions no longer allow writing to Download, Pictures or DCIM.
const LAST_LEGACY_STORAGE_API = '29';

/** Limits shared storage access to older devices, and makes uninstalling offer to keep the data. */
const withStoragePolicy: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !STORAGE_PERMISSIONS.includes(permission.$['android:name']),
    );
    const storagePermissions = STORAGE_PERMISSIONS.map((name) => ({
      $: {
        'android:name': name,
        'android:maxSdkVersion': LAST_LEGACY_STORAGE_API,
        // Library manifests declare a higher value.
        'tools:replace': 'android:maxSdkVersion',
      },
    }));
    manifest['uses-permission'] = [...otherPermissions, ...storagePermissions];

    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:requestLegacyExternalStorage'] = 'true';
    application.$['android:hasFragileUserData'] = 'true';
    return modConfig;
  });

export default withStoragePolicy;
