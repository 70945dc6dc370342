const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICES = [
  {
    'android:name': 'org.xinglin.systemcall.CallService',
    'android:exported': 'false',
    'android:foregroundServiceType': 'mediaPlayback|microphone',
  },
  // Without this service, ML Kit finds no backend to which to send its usage metrics.
  {
    'android:name': 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    'tools:node': 'remove',
  },
];

const LEGACY_PERMISSIONS = [
  // BLUETOOTH_CONNECT replaces this from Android 12.
  { 'android:name': 'android.permission.BLUETOOTH', 'android:maxSdkVersion': '30' },
  // expo-image-picker needs this to take a photo before Android 10.
  {
    'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
    'android:maxSdkVersion': '28',
    'tools:replace': 'android:maxSdkVersion',
  },
];

// Android recreates the activity for a change that it does not declare, and that would end a call.
const HANDLED_CONFIG_CHANGES = [
  'colorMode',
  'density',
  'fontScale',
  'fontWeightAdjustment',
  'grammaticalGender',
  'layoutDirection',
  'locale',
  'mcc',
  'mnc',
  'navigation',
  'touchscreen',
];

function upsertElements(elements = [], attributeSets) {
  const names = attributeSets.map((attributes) => attributes['android:name']);
  return [
    ...elements.filter((element) => !names.includes(element.$['android:name'])),
    ...attributeSets.map((attributes) => ({ $: attributes })),
  ];
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withCallManifest(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const document = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const { manifest } = document;
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(document);
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(document).$;
    const configChanges = new Set([
      ...activity['android:configChanges'].split('|'),
      ...HANDLED_CONFIG_CHANGES,
    ]);

    manifest['uses-permission'] = upsertElements(manifest['uses-permission'], LEGACY_PERMISSIONS);
    application.service = upsertElements(application.service, SERVICES);
    activity['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });
};
