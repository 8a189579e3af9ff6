/** Guards the native configuration that neither Jest nor the browser exercises. */

import { execFileSync } from 'node:child_process';

import { LANGUAGES } from '@/core/i18n/languages';

function introspectConfig(variables: Record<string, string>) {
  const env = {
    PATH: process.env.PATH,
    NODE_ENV: 'production',
    EXPO_OFFLINE: '1',
    EXPO_NO_DOTENV: '1',
    ...variables,
  } as const;
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  return JSON.parse(
    execFileSync(process.execPath, command, { env, encoding: 'utf8', stdio: 'pipe' }),
  );
}

const config = introspectConfig({
  EXPO_PUBLIC_API_URL: 'https://api.headland.example',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
});
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const androidPermissions: string[] = manifest['uses-permission']
  .map((entry: { $: Record<string, string> }) => entry.$)
  .filter((attributes: Record<string, string>) => attributes['tools:node'] !== 'remove')
  .map((attributes: Record<string, string>) =>
    attributes['android:name']?.replace('android.permission.', ''),
  );

test('a release build fails without EXPO_PUBLIC_API_URL', () => {
  expect(() => introspectConfig({})).toThrow();
});

test('Google Maps is enabled only on the platform that has a key', () => {
  expect(config.extra.hasGoogleMapsKey).toEqual({ android: true, ios: false });
  expect(JSON.stringify(manifest)).toContain('android-key');
  expect(ios.infoPlist.GMSApiKey).toBeUndefined();
});

test('location can be shared in the background', () => {
  expect(androidPermissions).toEqual(
    expect.arrayContaining(['FOREGROUND_SERVICE_LOCATION', 'RECEIVE_BOOT_COMPLETED']),
  );
  expect(ios.infoPlist.UIBackgroundModes).toContain('location');
});

test('the app does not ask for the microphone', () => {
  expect(androidPermissions).not.toContain('RECORD_AUDIO');
  expect(ios.infoPlist.NSMicrophoneUsageDescription).toBeUndefined();
});

test('Android does not back up company data', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test("AsyncStorage on Android exceeds the query cache's limit", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});

test.each(Object.keys(LANGUAGES))('iOS has permission prompts in %s', (language) => {
  expect(ios.infoPlist.CFBundleLocalizations).toContain(language);
  expect(config.locales[language].ios).toMatchObject({
    NSLocationWhenInUseUsageDescription: expect.stringContaining('Headland'),
    NSCameraUsageDescription: expect.stringContaining('Headland'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('Headland'),
  });
});
