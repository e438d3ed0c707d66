import { execSync, spawnSync } from 'node:child_process';
import { Platform } from 'react-native';
import english from './locales/permissions.en.json';
import portuguese from './locales/permissions.pt.json';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

test('the native project has what its system requires, and asks only for the permissions that it uses', () => {
  const { ios, android } = JSON.parse(execSync('npx expo config --type introspect --json', { env }).toString())
    ._internal.modResults;
  if (Platform.OS === 'ios') {
    const reasons = Object.fromEntries(
      Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
    );
    expect(reasons).toEqual(english.ios);
    expect(Object.keys(portuguese.ios)).toEqual(Object.keys(english.ios));
    expect(reasons).toHaveProperty('NSMotionUsageDescription');
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toBeDefined();
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  } else {
    const metaData = android.manifest.manifest.application[0]['meta-data'].map(({ $ }) => $['android:name']);
    expect(metaData).toContain('com.google.firebase.messaging.default_notification_icon');
    const asked = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].split('.').at(-1));
    expect(asked.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  }
});

test("a release build without the server's address fails, and says what to set", () => {
  const { status, stderr } = spawnSync(
    `npx expo export --platform ${Platform.OS} --no-bytecode --output-dir dist/refused-${Platform.OS}`,
    {
      shell: true,
      encoding: 'utf8',
      env: { ...env, NIGHTLIFE_API_URL: '', EXPO_NO_DOTENV: '1' },
    },
  );
  expect([status, stderr]).toEqual([1, expect.stringContaining('Set NIGHTLIFE_API_URL')]);
});
