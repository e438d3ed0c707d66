import { execSync } from 'node:child_process';
import { Platform } from 'react-native';
import english from './locales/permissions.en.json';
import portuguese from './locales/permissions.pt.json';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

test('the app asks only for the permissions that it uses', () => {
  const { ios, android } = JSON.parse(execSync('npx expo config --type introspect --json', { env }).toString())
    ._internal.modResults;
  if (Platform.OS === 'ios') {
    const reasons = Object.fromEntries(
      Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
    );
    expect(reasons).toEqual(english.ios);
    expect(Object.keys(portuguese.ios)).toEqual(Object.keys(english.ios));
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  } else {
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
