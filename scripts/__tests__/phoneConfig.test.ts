import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { PHONE_HELP } from '../phoneHelp';

const checkout = join(import.meta.dirname, '../..');
// Prebuild rewrites package.json, so it runs on a copy.
const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path: string) => readFileSync(join(copy, path), 'utf8');

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(join(checkout, 'mobile', name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(checkout, 'node_modules'), join(copy, 'node_modules'));
  const template = join(checkout, 'node_modules/expo/template.tgz');
  execFileSync('npx', ['expo', 'prebuild', '--no-install', '--template', template], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}, 180_000);
afterAll(() => rmSync(copy, { recursive: true, force: true }));

test('iOS explains the camera, location in use and the linked motion code, and nothing else', () => {
  const plist = read('ios/HealthTracker/Info.plist');
  const reasons = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)</g)];
  expect(Object.fromEntries(reasons.map(([, name, reason]) => [name, reason]))).toEqual({
    Camera: expect.stringContaining('barcodes'),
    LocationWhenInUse: expect.stringContaining('check-in'),
    Motion: expect.stringContaining('does not read'),
  });
  expect(plist).toContain('<string>healthtracker</string>');
  expect(plist).toContain('<string>app.healthtracker.mobile</string>');
});

test('iOS starts through a scene', () => {
  expect(read('ios/HealthTracker/Info.plist')).toMatch(
    /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
  );
  const appDelegate = read('ios/HealthTracker/AppDelegate.swift');
  expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
  expect(appDelegate).not.toContain('startReactNative');
});

test('neither platform backs up the database', () => {
  const sqlite = read('node_modules/expo-sqlite/ios/SQLiteModule.swift');
  const [, folder] = sqlite.match(/documentDirectory\?\.(appendingPathComponent\("\w+"\))/);
  const [launch] = read('ios/HealthTracker/AppDelegate.swift').match(
    /didFinishLaunchingWithOptions.*?return super/s,
  );
  expect(launch).toContain(`documents.${folder}`);
  expect(launch).toContain('isExcludedFromBackup = true');
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain('allowBackup="false"');
});

test("only Android links Google's sign-in", () => {
  const linked = (platform: string) =>
    execFileSync(
      'npx',
      ['expo-modules-autolinking', 'react-native-config', '--json', '--platform', platform],
      { cwd: join(checkout, 'mobile'), encoding: 'utf8' },
    );
  expect(linked('android')).toContain('NitroGoogleSigninPackage');
  const onIos = linked('ios');
  expect(onIos).toContain('react-native-maps');
  expect(onIos).not.toContain('nitro');
});

test('the phone command names the Expo Go that fits, and the sign-in that it needs on an iPhone', () => {
  const sdk = parseInt(JSON.parse(read('node_modules/expo/package.json')).version);
  expect(PHONE_HELP).toContain(`expo.dev/go?sdkVersion=${sdk}\n`);
  expect(PHONE_HELP).toContain('npx expo login');
});

test('Android declares only the permissions in use', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const declared = [...manifest.matchAll(/<uses-permission [^>]*permission\.(\w+)"([^>]*)>/g)]
    .filter(([, , rest]) => !rest.includes('tools:node="remove"'))
    .map(([, name]) => name);
  expect(declared.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
  expect(manifest).toContain('android:scheme="healthtracker"');
});
