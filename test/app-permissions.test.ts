import { execFileSync } from 'node:child_process';

let androidManifest;
let infoPlist;
let gradleProperties;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: `${__dirname}/..`,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  });
  const { android, ios } = JSON.parse(output)._internal.modResults;
  androidManifest = android.manifest.manifest;
  gradleProperties = android.gradleProperties;
  infoPlist = ios.infoPlist;
});

it('asks Android for no microphone, storage or background permission', () => {
  const permissionNames = androidManifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name']);
  expect(permissionNames.sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.VIBRATE',
  ]);
});

it('asks iOS for no permission and no background mode', () => {
  expect(Object.keys(infoPlist).join()).not.toMatch(/UsageDescription|UIBackgroundModes/);
});

it("keeps the records out of Android's cloud backup", () => {
  expect(androidManifest.application[0].$['android:allowBackup']).toBe('false');
});

it("raises Android's AsyncStorage limit to 512 MB", () => {
  expect(gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '512' }),
  );
});
