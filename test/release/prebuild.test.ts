import fs from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from './support/expoProject';
import {
  generateNativeProject,
  listLibraryManifestPaths,
  resolveExpoAutolinking,
} from './support/nativeProject';
import {
  listAttributeValues,
  readRootElement,
  selectElements,
  type XmlElement,
} from './support/xml';

const projectDirectory = createTemporaryDirectory();
let mainManifest: XmlElement;
let libraryManifests: XmlElement[];

const getAndroidPath = (relativePath: string) =>
  path.join(projectDirectory, 'android', relativePath);
const readAndroidFile = (relativePath: string) =>
  fs.readFileSync(getAndroidPath(relativePath), 'utf8');
const readManifest = (sourceSet: string) =>
  readRootElement(getAndroidPath(`app/src/${sourceSet}/AndroidManifest.xml`));

/** Applies the manifest merger's rule for permissions: the union, less those marked for removal. */
async function listMergedPermissions(buildType: string): Promise<string[]> {
  const manifests = [await readManifest(buildType), mainManifest, ...libraryManifests];
  const permissions = selectElements(manifests, 'uses-permission');
  const removedNames = listAttributeValues(
    permissions.filter(({ $ }) => $['tools:node'] === 'remove'),
  );
  return listAttributeValues(permissions).filter((name) => !removedNames.includes(name));
}

function listFileIntentFilters(action: string): XmlElement[] {
  return selectElements([mainManifest, ...libraryManifests], 'application/activity/intent-filter')
    .filter((filter) => listAttributeValues(selectElements([filter], 'action')).includes(action))
    .filter((filter) => selectElements([filter], 'data').some(({ $ }) => 'android:mimeType' in $));
}

beforeAll(async () => {
  generateNativeProject(projectDirectory);
  mainManifest = await readManifest('main');
  libraryManifests = await Promise.all(listLibraryManifestPaths().map(readRootElement));
}, 300_000);

describe('permissions', () => {
  test('a release build has no network, microphone, overlay or media permission', async () => {
    expect(await listMergedPermissions('release')).toEqual([
      'android.permission.CAMERA',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each(['debug', 'debugOptimized'])('a %s build can reach Metro', async (buildType) => {
    expect(await listMergedPermissions(buildType)).toContain('android.permission.INTERNET');
  });

  test.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])('%s ends at API 29', (name) => {
    const declarations = selectElements([mainManifest], 'uses-permission').filter(
      ({ $ }) => $['android:name'] === `android.permission.${name}`,
    );

    expect(declarations).toMatchObject([
      { $: { 'android:maxSdkVersion': '29', 'tools:replace': 'android:maxSdkVersion' } },
    ]);
  });
});

describe('app data', () => {
  test.each([
    ['allowBackup', 'false'],
    ['dataExtractionRules', '@xml/data_extraction_rules'],
    ['hasFragileUserData', 'true'],
    ['requestLegacyExternalStorage', 'true'],
  ])('%s is %s', (attribute, expected) => {
    const application = selectElements([mainManifest], 'application');

    expect(listAttributeValues(application, `android:${attribute}`)).toEqual([expected]);
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes every domain', async (section) => {
    const rules = await readRootElement(
      getAndroidPath('app/src/main/res/xml/data_extraction_rules.xml'),
    );
    const exclusions = selectElements([rules], `${section}/exclude`);

    expect(listAttributeValues(exclusions, 'path')).toEqual(['.']);
    expect(listAttributeValues(exclusions, 'domain')).toEqual([
      'database',
      'device_database',
      'device_file',
      'device_root',
      'device_sharedpref',
      'external',
      'file',
      'root',
      'sharedpref',
    ]);
  });
});

describe('other apps', () => {
  test('OpenKeychain is visible on Android 11+', () => {
    expect(listAttributeValues(selectElements(libraryManifests, 'queries/package'))).toContain(
      'org.sufficientlysecure.keychain',
    );
  });

  test.each(['VIEW', 'SEND', 'SEND_MULTIPLE'])('one filter accepts files through %s', (action) => {
    const filters = listFileIntentFilters(`android.intent.action.${action}`);

    expect(filters).toHaveLength(1);
    expect(listAttributeValues(selectElements(filters, 'data'), 'android:mimeType')).toEqual(
      expect.arrayContaining([
        'application/octet-stream',
        'application/pdf',
        'application/pgp-encrypted',
        'application/pgp-signature',
        'application/zip',
        'image/*',
        'text/plain',
      ]),
    );
  });

  test('VIEW accepts only content URIs', () => {
    const data = selectElements(listFileIntentFilters('android.intent.action.VIEW'), 'data');

    expect(listAttributeValues(data, 'android:scheme')).toEqual(['content']);
  });
});

describe('native dependencies', () => {
  test.each(['openkeychain', 'app-storage'])('%s is linked with classes that exist', (name) => {
    const sourcePaths = resolveExpoAutolinking()
      .modules.filter(({ packageName }) => packageName === name)
      .flatMap(({ projects }) => projects)
      .flatMap(({ sourceDir, modules }) =>
        modules.map(
          ({ classifier }) => `${sourceDir}/src/main/java/${classifier.replaceAll('.', '/')}.kt`,
        ),
      );

    expect(sourcePaths).not.toEqual([]);
    expect(sourcePaths.filter((sourcePath) => !fs.existsSync(sourcePath))).toEqual([]);
  });

  test('JitPack, which hosts openpgp-api, is a repository', () => {
    expect(readAndroidFile('build.gradle')).toContain('jitpack.io');
  });

  test('expo-camera is built from source without the barcode scanner', () => {
    expect(resolveExpoAutolinking().configuration?.buildFromSource).toContain('expo-camera');
    expect(readAndroidFile('gradle.properties')).toMatch(
      /^expo\.camera\.barcode-scanner-enabled=false$/m,
    );
  });

  // With the flag, a dialog returns to its initial opacity of 0 after the activity has paused.
  test('Reanimated keeps the values of finished animations', () => {
    expect(JSON.parse(readAndroidFile('../package.json'))).toHaveProperty(
      'reanimated.staticFeatureFlags.FORCE_REACT_RENDER_FOR_SETTLED_ANIMATIONS',
      false,
    );
  });

  test('Play services is not asked to download ML Kit', () => {
    expect(selectElements([mainManifest], 'application/meta-data')).toContainEqual({
      $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' },
    });
  });
});
