import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'org.xinglin.app';

const config: ExpoConfig = {
  name: 'Xinglin',
  slug: 'xinglin',
  scheme: 'xinglin',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    permissions: ['CAMERA', 'RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS', 'ACCESS_NETWORK_STATE'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#15803D',
    },
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 120, backgroundColor: '#FAFFFE' }],
    [
      'expo-camera',
      {
        cameraPermission: 'Xinglin uses the camera so that other doctors can see you.',
        microphonePermission: 'Xinglin uses the microphone so that other doctors can hear you.',
      },
    ],
    'expo-localization',
    'expo-secure-store',
    'expo-web-browser',
  ],
};

export default config;
