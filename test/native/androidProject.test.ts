import { afterAll, beforeAll, expect, it } from 'vitest';
import { NativeProject } from './NativeProject';

let project;
let manifest;

beforeAll(async () => {
  project = await NativeProject.generate('android');
  manifest = await project.readManifest('android/app/src/main/AndroidManifest.xml');
});
afterAll(() => project.deleteFiles());

function listServices({ application }) {
  return application[0].service.map((service) => service.$);
}

it('declares only the permissions that the app uses', () => {
  const names = manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name'].replace('android.permission.', ''));

  expect(names).toEqual([
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'BLUETOOTH_CONNECT',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'FOREGROUND_SERVICE_MEDIA_PROJECTION',
    'FOREGROUND_SERVICE_MICROPHONE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it.each([
  ['android.permission.BLUETOOTH', '30'],
  ['android.permission.WRITE_EXTERNAL_STORAGE', '28'],
])('limits %s to API level %s', (name, maxSdkVersion) => {
  const permission = manifest['uses-permission'].find((element) => element.$['android:name'] === name);

  expect(permission.$['android:maxSdkVersion']).toBe(maxSdkVersion);
});

it('declares the call’s foreground service', () => {
  expect(listServices(manifest)).toContainEqual({
    'android:name': 'org.xinglin.systemcall.CallService',
    'android:exported': 'false',
    'android:foregroundServiceType': 'mediaPlayback|microphone',
  });
});

it('gets the media projection service from the WebRTC binding', async () => {
  const bindingManifest = await project.readManifest(
    '../node_modules/@livekit/react-native-webrtc/android/src/main/AndroidManifest.xml',
  );

  expect(listServices(bindingManifest)).toMatchObject([
    { 'android:foregroundServiceType': 'mediaProjection' },
  ]);
});

it('removes ML Kit’s metrics backend', () => {
  expect(listServices(manifest)).toContainEqual({
    'android:name': 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    'tools:node': 'remove',
  });
});

it('forbids cleartext traffic', () => {
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
});

it('allows cleartext traffic in a debug build', async () => {
  const { application } = await project.readManifest('android/app/src/debug/AndroidManifest.xml');

  expect(application[0].$['android:usesCleartextTraffic']).toBe('true');
});

it('keeps the app’s data out of backups', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

it('lets the screen rotate', () => {
  expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
});

it.each(['orientation', 'smallestScreenSize', 'fontScale', 'fontWeightAdjustment', 'locale', 'mnc'])(
  'keeps the activity when %s changes',
  (change) => {
    expect(manifest.application[0].activity[0].$['android:configChanges'].split('|')).toContain(change);
  },
);

it.each([
  ['values', 'Xinglin'],
  ['values-b+zh+Hans', '"杏林会诊"'],
])('names the app in %s', async (directory, appName) => {
  expect(await project.readText(`android/app/src/main/res/${directory}/strings.xml`)).toContain(
    `<string name="app_name">${appName}</string>`,
  );
});
