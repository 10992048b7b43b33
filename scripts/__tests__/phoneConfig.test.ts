import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

const checkout = join(import.meta.dirname, '../..');
// Prebuild rewrites package.json, so it runs on a copy.
const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path: string) => readFileSync(join(copy, path), 'utf8');

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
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

test('iOS explains the camera and location in use, and asks for nothing else', () => {
  const plist = read('ios/HealthTracker/Info.plist');
  const reasons = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)</g)];
  expect(Object.fromEntries(reasons.map(([, name, reason]) => [name, reason]))).toEqual({
    Camera: expect.stringContaining('barcodes'),
    LocationWhenInUse: expect.stringContaining('check-in'),
  });
  expect(plist).toContain('<string>healthtracker</string>');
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
