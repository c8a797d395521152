import { execFileSync } from 'node:child_process';
import { expect, test, vi } from 'vitest';

import createConfig from '../../app.config';
import { EXPO_ENVIRONMENT } from '@/dev/expoEnvironment';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: 'https://api.example.com/',
      ANDROID_MAPS_API_KEY: 'test-maps-key',
    },
  }),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const usageKeys = Object.keys(infoPlist).filter((key) => key.includes('UsageDescription'));

test('iOS asks only for the camera, photos and location while in use', () => {
  expect(usageKeys.toSorted()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(usageKeys)('%s is explained in Chinese and English', (key) => {
  expect(config.locales['zh-Hans'].ios[key]).toMatch(/\p{Script=Han}/u);
  expect(config.locales.en.ios[key]).toMatch(/^[ -~]+$/);
});

test('Android declares only the permissions in use', () => {
  const entries: { $: Record<string, string> }[] = manifest['uses-permission'];
  const permissions = entries
    .filter((entry) => entry.$['tools:node'] !== 'remove')
    .map((entry) => entry.$['android:name'].replace('android.permission.', ''));

  expect(permissions.toSorted()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('the maps key reaches the Android manifest', () => {
  expect(JSON.stringify(manifest.application[0]['meta-data'])).toContain('test-maps-key');
});

test('the API address loses its trailing slash', () => {
  expect(config.extra.apiUrl).toBe('https://api.example.com');
});

test.each(['', 'api.example.com', 'https://example.com/api'])(
  'the build stops when the API address is "%s"',
  (apiUrl) => {
    vi.stubEnv('EXPO_PUBLIC_API_URL', apiUrl);

    expect(createConfig).toThrow("EXPO_PUBLIC_API_URL must be the server's origin");
  },
);
