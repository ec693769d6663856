import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const METADATA_REMOVAL = {
  $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' },
};

/**
 * Removes the entry by which expo-camera has Play services download a barcode scanner. The
 * libraries are excluded by `barcodeScannerEnabled` in app.json, which takes effect only together
 * with `buildFromSource` in package.json.
 */
const withoutMlKit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application['meta-data'] = [...(application['meta-data'] ?? []), METADATA_REMOVAL];
    return modConfig;
  });

export default withoutMlKit;
