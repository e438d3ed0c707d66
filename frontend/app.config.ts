import type { ExpoConfig } from 'expo/config';
import english from './locales/permissions.en.json';

const TEAL = '#10464D';
const reasons = english.ios;

export default {
  name: 'Nightlife Guide',
  slug: 'university-nightlife-guide',
  version: '0.1.0',
  scheme: 'nightlife',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: { en: './locales/permissions.en.json', pt: './locales/permissions.pt.json' },
  ios: {
    bundleIdentifier: process.env.NIGHTLIFE_APP_ID ?? 'pt.nightlifeguide.app',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: process.env.NIGHTLIFE_APP_ID ?? 'pt.nightlifeguide.app',
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: TEAL },
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', themeColor: TEAL },
  plugins: [
    // Built with the iOS 27 SDK, an app without scenes stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: TEAL }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: reasons.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown. The library links the motion API, and the App Store refuses a build that gives no reason for it.
        motionUsagePermission: reasons.NSMotionUsageDescription,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: reasons.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { color: TEAL, icon: './assets/notification-icon.png' }],
    'expo-localization',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl: process.env.NIGHTLIFE_API_URL },
} satisfies ExpoConfig;
