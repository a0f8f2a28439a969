import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { queryAutolinking } from './nativeProjects';
import { reportCheck } from './reportCheck';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];
/** Declared by androidx.biometric, a Maven dependency of expo-secure-store. */
const MAVEN_PERMISSIONS = [
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];
/** From this target SDK on, a school server is unreachable without ACCESS_LOCAL_NETWORK. */
const LOCAL_NETWORK_TARGET_SDK = 37;
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

interface ExpoProject {
  sourceDir: string;
  modules: { classifier: string }[];
}

interface ReactNativeConfig {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

/** Merges like Gradle: every declared permission, except those marked `tools:node="remove"`. */
async function readMergedPermissions(sourceDirectories: string[]): Promise<string[]> {
  const manifests = await Promise.all(
    sourceDirectories
      .map((directory) => join(directory, MANIFEST_PATH))
      .filter((path) => existsSync(path))
      .map((path) => readAndroidManifestAsync(path)),
  );
  const declarations = manifests.flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const names = new Set([...MAVEN_PERMISSIONS, ...declarations.map(({ $ }) => $['android:name'])]);
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

function readTargetSdk(reactNativePath: string): number {
  const versionCatalog = readFileSync(join(reactNativePath, 'gradle/libs.versions.toml'), 'utf8');
  return Number(/^targetSdk = "(\d+)"/m.exec(versionCatalog)?.[1]);
}

export async function checkAndroidProject(projectRoot: string): Promise<void> {
  const appDirectory = join(projectRoot, 'android/app');
  const expoProjects = queryAutolinking<{ modules: { projects: ExpoProject[] }[] }>(
    projectRoot,
    'resolve',
    'android',
  ).modules.flatMap(({ projects }) => projects);
  const { reactNativePath, dependencies } = queryAutolinking<ReactNativeConfig>(
    projectRoot,
    'react-native-config',
    'android',
  );

  const permissions = await readMergedPermissions([
    appDirectory,
    join(reactNativePath, 'ReactAndroid'),
    ...expoProjects.map(({ sourceDir }) => sourceDir),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ]);
  reportCheck('android: only the permissions in use', permissions, EXPECTED_PERMISSIONS);

  const targetSdk = readTargetSdk(reactNativePath);
  reportCheck(
    `android: the local network is accessible at target SDK ${targetSdk}`,
    targetSdk < LOCAL_NETWORK_TARGET_SDK ||
      permissions.includes('android.permission.ACCESS_LOCAL_NETWORK'),
    true,
  );

  const manifest = await readAndroidManifestAsync(join(appDirectory, MANIFEST_PATH));
  const attributes = getMainApplicationOrThrow(manifest).$;
  reportCheck(
    'android: the default network security configuration applies',
    [attributes['android:usesCleartextTraffic'], attributes['android:networkSecurityConfig']],
    [undefined, undefined],
  );
  reportCheck('android: backup is off', attributes['android:allowBackup'], 'false');

  reportCheck(
    'android: pinned-http is autolinked',
    expoProjects
      .flatMap(({ modules }) => modules)
      .some(({ classifier }) => classifier === 'expo.modules.pinnedhttp.PinnedHttpModule'),
    true,
  );
}
