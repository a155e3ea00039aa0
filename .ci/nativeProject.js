import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import plistModule from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';

const plist = plistModule.default;
const REPOSITORY_ROOT = join(import.meta.dirname, '..');
const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'react-native.config.js'];

function runTool(root, name, args, env) {
  return execFileSync(join(root, 'node_modules/.bin', name), args, {
    cwd: root,
    env: { ...process.env, ...env },
    encoding: 'utf8',
  });
}

function writeFirebasePlaceholders(root) {
  const env = {
    GOOGLE_SERVICES_JSON: 'google-services.json',
    GOOGLE_SERVICES_PLIST: 'GoogleService-Info.plist',
  };
  writeFileSync(join(root, env.GOOGLE_SERVICES_JSON), '{}');
  writeFileSync(join(root, env.GOOGLE_SERVICES_PLIST), plist.build({}));
  return env;
}

/** Runs `expo prebuild` on a copy of the app's configuration in the empty directory `root`. */
export function generateProject(root, { hasFirebase }) {
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(REPOSITORY_ROOT, 'mobile', name), join(root, name), { recursive: true });
  }
  symlinkSync(join(REPOSITORY_ROOT, 'node_modules'), join(root, 'node_modules'));
  const env = hasFirebase
    ? writeFirebasePlaceholders(root)
    : { GOOGLE_SERVICES_JSON: undefined, GOOGLE_SERVICES_PLIST: undefined };
  runTool(root, 'expo', ['prebuild', '--no-install'], env);
}

/** Returns what CocoaPods or Gradle gets from Expo's autolinking `command`. */
export function runAutolinking(root, command, platform) {
  return JSON.parse(runTool(root, 'expo-modules-autolinking', [command, '--platform', platform, '--json']));
}

/** The manifests of the linked npm packages. Those of their Maven dependencies need Gradle. */
export function listLibraryManifests(root) {
  const { modules } = runAutolinking(root, 'resolve', 'android');
  const { dependencies } = runAutolinking(root, 'react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
}

export function readPlist(path) {
  return plist.parse(readFileSync(path, 'utf8'));
}

export async function readAndroidManifest(path) {
  return (await configPlugins.XML.readXMLAsync({ path })).manifest;
}
