// Generates the iOS and Android projects, with and without Firebase, and checks what the stores will see.
import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import {
  generateProject,
  listLibraryManifests,
  readAndroidManifest,
  readPlist,
  runAutolinking,
} from './nativeProject.js';

const IOS_PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  // expo-dev-client adds it, with a build phase that removes it from a release build.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'INTERNET',
  'READ_EXTERNAL_STORAGE maxSdkVersion=32',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE maxSdkVersion=32',
];
const ANDROID_BLOCKED_PERMISSIONS = ['CAMERA', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'];

function listPermissions(manifest) {
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    maxSdkVersion: attributes['android:maxSdkVersion'],
    isBlocked: attributes['tools:node'] === 'remove',
  }));
}

function listBlockedPermissions(manifest) {
  return listPermissions(manifest)
    .filter(({ isBlocked }) => isBlocked)
    .map(({ name }) => name);
}

/** Follows Gradle's manifest merger: the app gets each library's permissions, except those that it blocks. */
function mergePermissions(appManifest, libraryManifests) {
  const blockedNames = listBlockedPermissions(appManifest);
  const permissions = [appManifest, ...libraryManifests]
    .flatMap(listPermissions)
    .filter(({ name }) => !blockedNames.includes(name))
    .map(({ name, maxSdkVersion }) => (maxSdkVersion ? `${name} maxSdkVersion=${maxSdkVersion}` : name));
  return [...new Set(permissions)];
}

process.env.API_URL = 'https://api.example.com';

for (const hasFirebase of [false, true]) {
  describe(`native projects ${hasFirebase ? 'with' : 'without'} Firebase`, () => {
    const root = mkdtempSync(join(tmpdir(), 'crewfolk-prebuild-'));
    let infoPlist;
    let manifest;
    const readText = (path) => readFileSync(join(root, path), 'utf8');

    before(async () => {
      generateProject(root, { hasFirebase });
      infoPlist = readPlist(join(root, 'ios/Crewfolk/Info.plist'));
      manifest = await readAndroidManifest(join(root, 'android/app/src/main/AndroidManifest.xml'));
    });
    after(() => rmSync(root, { recursive: true }));

    test('iOS declares exactly the expected purpose strings', () => {
      const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
      assert.deepEqual(keys.sort(), IOS_PURPOSE_KEYS);
    });

    test('iOS declares no background mode', () => {
      assert.deepEqual(infoPlist.UIBackgroundModes ?? [], []);
    });

    test('iOS has the entitlements for shares and profile links only', () => {
      assert.deepEqual(
        { ...readPlist(join(root, 'ios/Crewfolk/Crewfolk.entitlements')) },
        {
          'com.apple.developer.associated-domains': ['applinks:api.example.com'],
          'com.apple.security.application-groups': ['group.app.crewfolk'],
        },
      );
    });

    test('Android takes shared text and profile links', () => {
      const text = readText('android/app/src/main/AndroidManifest.xml');
      assert.match(text, /action\.SEND"[^]*android:mimeType="text\/plain"/);
      assert.match(text, /android:host="api\.example\.com" android:pathPrefix="\/@"/);
    });

    test('iOS keeps App Transport Security on', () => {
      assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
    });

    test('iOS has a scene manifest', () => {
      const [scene] =
        infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
      assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
    });

    test('iOS links Crashlytics without its script phase', () => {
      const { dependencies } = runAutolinking(root, 'react-native-config', 'ios');
      assert.deepEqual(dependencies['@react-native-firebase/crashlytics'].platforms.ios.scriptPhases, []);
    });

    // Firebase's plugin inserts its call at a line that the scene plugin removes, so their order matters.
    test('iOS configures Firebase only when it has its file', () => {
      assert.equal(
        readText('ios/Crewfolk/AppDelegate.swift').includes('FirebaseApp.configure()'),
        hasFirebase,
      );
      assert.equal(existsSync(join(root, 'ios/Crewfolk/GoogleService-Info.plist')), hasFirebase);
    });

    test('Android requests exactly the expected permissions', async () => {
      const libraryManifests = await Promise.all(listLibraryManifests(root).map(readAndroidManifest));
      assert.deepEqual(mergePermissions(manifest, libraryManifests).sort(), ANDROID_PERMISSIONS);
    });

    test('Android blocks exactly the expected permissions', () => {
      assert.deepEqual(listBlockedPermissions(manifest).sort(), ANDROID_BLOCKED_PERMISSIONS);
    });

    test("Android disables backups, overriding a library's setting", () => {
      const [{ $: attributes }] = manifest.application;
      assert.equal(attributes['android:allowBackup'], 'false');
      assert.equal(attributes['tools:replace'], 'android:allowBackup');
    });

    test('Android configures Firebase only when it has its file', () => {
      assert.equal(
        readText('android/app/build.gradle').includes('com.google.firebase.crashlytics'),
        hasFirebase,
      );
      assert.equal(existsSync(join(root, 'android/app/google-services.json')), hasFirebase);
    });
  });
}
