import type { ExpoConfig } from 'expo/config';
import easConfig from './eas.json';
import englishStrings from './locales/en.json';

const environment: Record<string, string | undefined> = process.env;
const { APPLE_TEAM_ID, APPLICATION_ID = 'org.xinglin.app', BUILD_PROFILE, EXPO_PUBLIC_API_URL } = environment;
const { CFBundleDisplayName: name, ...usageDescriptions } = englishStrings.ios;
const APP_GROUP = `group.${APPLICATION_ID}`;
const isDevelopment = BUILD_PROFILE === 'development';

if (BUILD_PROFILE && !(BUILD_PROFILE in easConfig.build)) {
  throw new Error(
    `BUILD_PROFILE is ${BUILD_PROFILE}; expected one of ${Object.keys(easConfig.build).join(', ')}`,
  );
}
if (BUILD_PROFILE && !isDevelopment && !EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL is ${EXPO_PUBLIC_API_URL}; a ${BUILD_PROFILE} build needs an https:// URL`,
  );
}

const config: ExpoConfig = {
  name,
  slug: 'xinglin',
  scheme: 'xinglin',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', 'zh-Hans': './locales/zh.json', 'zh-Hant': './locales/zh.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    appleTeamId: APPLE_TEAM_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
    infoPlist: {
      ...usageDescriptions,
      UIBackgroundModes: ['audio'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment },
      RTCAppGroupIdentifier: APP_GROUP,
      RTCScreenSharingExtension: `${APPLICATION_ID}.broadcast`,
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    permissions: [
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH_CONNECT',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_MEDIA_PROJECTION',
      'FOREGROUND_SERVICE_MICROPHONE',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'WAKE_LOCK',
    ],
    // Libraries and Expo's template declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#15803D',
    },
  },
  plugins: [
    './plugins/withCallManifest',
    '@bacons/apple-targets',
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-camera', { barcodeScannerEnabled: false }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    'expo-image-picker',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 120, backgroundColor: '#FAFFFE' }],
    'expo-web-browser',
  ],
};

export default config;
