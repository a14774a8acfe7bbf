import { globSync, readFileSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { runTool } from './run-tool.ts';

const IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

const readJsonOutput = async (command: string) =>
  JSON.parse(await runTool('npx', ['--no', '--', ...command.split(' ')]));

const listUsageKeys = (strings: object) =>
  Object.keys(strings)
    .filter((key) => key.endsWith('UsageDescription'))
    .toSorted();

/** Gradle merges the manifest of every autolinked library into the app's. */
async function listLibraryPermissions(): Promise<string[]> {
  const [{ modules }, { dependencies }] = await Promise.all([
    readJsonOutput('expo-modules-autolinking resolve --platform android --json'),
    readJsonOutput('expo-modules-autolinking react-native-config --platform android --json'),
  ]);
  const projects = [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  return globSync(projects.map(({ sourceDir }) => `${sourceDir}/src/main/AndroidManifest*.xml`))
    .map((filePath) => readFileSync(filePath, 'utf8').replace(/<!--.*?-->/gs, ''))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, permission]) => permission);
}

let config;
let manifest;

beforeAll(async () => {
  config = await readJsonOutput('expo config --type introspect --json');
  ({ manifest } = config._internal.modResults.android.manifest);
});

test('Android is asked for the camera, notifications and the network only', async () => {
  const permissions = new Set(await listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }

  expect([...permissions].toSorted()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
  ]);
});

test('Android does not back up the app', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS is asked for the camera and photos only', () => {
  expect(listUsageKeys(config.ios.infoPlist)).toEqual(IOS_PERMISSIONS);
});

test('iOS entitlements cover push and app links only', () => {
  expect(Object.keys(config.ios.entitlements).toSorted()).toEqual([
    'aps-environment',
    'com.apple.developer.associated-domains',
  ]);
});

test.each(['ko', 'en'])('every iOS permission has a text in %s', (language) => {
  expect(listUsageKeys(config.locales[language].ios)).toEqual(IOS_PERMISSIONS);
});
