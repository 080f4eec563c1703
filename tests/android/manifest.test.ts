import { cpSync, existsSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import {
  createOutputDirectory,
  listFiles,
  PROJECT_ROOT,
  readProjectFile,
  runAutolinking,
  runExpo,
} from './project';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

// Prebuild runs on a copy, so that it does not change a developer's own android/ directory.
const projectCopy = createOutputDirectory();
const appDirectory = path.join(projectCopy, 'android/app');
let mainManifest;
let releaseManifest;

beforeAll(async () => {
  for (const entry of ['app.json', 'package.json', 'plugins', 'assets/icons']) {
    cpSync(path.join(PROJECT_ROOT, entry), path.join(projectCopy, entry), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectCopy, 'node_modules'));
  await runExpo(['prebuild', '--platform', 'android', '--no-install'], projectCopy);
  mainManifest = await readAndroidManifestAsync(`${appDirectory}/src/main/AndroidManifest.xml`);
  releaseManifest = await readAndroidManifestAsync(
    `${appDirectory}/src/release/AndroidManifest.xml`,
  );
}, 180_000);

afterAll(() => rmSync(projectCopy, { recursive: true }));

async function readLibraryManifests() {
  const [expoModules, reactNativeModules] = await Promise.all([
    runAutolinking('resolve'),
    runAutolinking('react-native-config'),
  ]);
  const sourceDirectories = [
    ...expoModules.modules.flatMap((module) => module.projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(reactNativeModules.dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
  const manifestPaths = sourceDirectories
    .flatMap((directory) =>
      ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map(
        (name) => `${directory}/src/main/${name}`,
      ),
    )
    .filter(existsSync);
  return Promise.all(manifestPaths.map(readAndroidManifestAsync));
}

/** Applies the manifest merger's rule: a permission stays unless a manifest removes it. */
function mergePermissions(manifests) {
  const entries = manifests.flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return [...names].sort();
}

function getIntentData(action) {
  return getMainActivityOrThrow(mainManifest)
    ['intent-filter'].filter((filter) => filter.action[0].$['android:name'] === action)
    .flatMap((filter) => filter.data.map(({ $ }) => $))
    .filter((data) => data['android:mimeType']);
}

test('a release build and its libraries keep only permissions that never prompt', async () => {
  const libraryManifests = await readLibraryManifests();

  expect(mergePermissions(libraryManifests)).toContain('android.permission.CAMERA');
  expect(mergePermissions([mainManifest, releaseManifest, ...libraryManifests])).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.VIBRATE',
  ]);
});

test('a debug build keeps INTERNET, to reach Metro', () => {
  expect(mergePermissions([mainManifest])).toContain('android.permission.INTERNET');
});

test('documents are excluded from backup', () => {
  expect(getMainApplicationOrThrow(mainManifest).$['android:allowBackup']).toBe('false');
});

test('"Open with" accepts PDFs and images from content providers only', () => {
  expect(getIntentData('android.intent.action.VIEW')).toEqual([
    { 'android:scheme': 'content', 'android:mimeType': 'application/pdf' },
    { 'android:scheme': 'content', 'android:mimeType': 'image/*' },
  ]);
});

test.each(['SEND', 'SEND_MULTIPLE'])('%s accepts PDFs and images', (action) => {
  expect(getIntentData(`android.intent.action.${action}`)).toEqual([
    { 'android:mimeType': 'application/pdf' },
    { 'android:mimeType': 'image/*' },
  ]);
});

test('the activity does not fix its orientation', () => {
  expect(getMainActivityOrThrow(mainManifest).$['android:screenOrientation']).toBe('unspecified');
});

test('the app draws edge to edge', () => {
  expect(readProjectFile(projectCopy, 'android/gradle.properties')).toContain(
    'edgeToEdgeEnabled=true',
  );
});

test('R8 tolerates the JPEG 2000 decoder that PdfBox names but does not ship', () => {
  expect(readProjectFile(appDirectory, 'proguard-rules.pro')).toContain(
    '-dontwarn com.gemalto.jp2.**',
  );
});

test('the themed icon and the dark splash image are generated', () => {
  expect(listFiles(`${appDirectory}/src/main/res`)).toEqual(
    expect.arrayContaining([
      'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
      'drawable-night-xxxhdpi/splashscreen_logo.png',
    ]),
  );
});
