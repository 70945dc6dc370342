import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { MOBILE_DIRECTORY } from '../../dev/expo';

const require = createRequire(import.meta.url);
const BINDING_DIRECTORY = path.dirname(require.resolve('@livekit/react-native-webrtc/package.json'));

function runAutolinking(command, platform) {
  const args = [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: MOBILE_DIRECTORY, encoding: 'utf8' }));
}

function resolveExpoModules(platform) {
  return Object.fromEntries(
    runAutolinking('resolve', platform).modules.map((entry) => [entry.packageName, entry]),
  );
}

it('links the local modules on iOS', () => {
  expect(resolveExpoModules('apple')).toMatchObject({
    'system-call': { pods: [{ podName: 'SystemCall' }], modules: [{ class: 'SystemCallModule' }] },
    'virtual-background': {
      pods: [{ podName: 'VirtualBackground' }],
      modules: [{ class: 'VirtualBackgroundModule' }],
    },
  });
});

it('links the local modules on Android', () => {
  expect(resolveExpoModules('android')).toMatchObject({
    'system-call': {
      projects: [
        {
          modules: [{ classifier: 'org.xinglin.systemcall.SystemCallModule' }],
          packages: ['org.xinglin.systemcall.WebRtcOptionsPackage'],
        },
      ],
    },
    'virtual-background': {
      projects: [{ modules: [{ classifier: 'org.xinglin.virtualbackground.VirtualBackgroundModule' }] }],
    },
  });
});

it.each([
  ['@livekit/react-native-webrtc', 'ios'],
  ['@livekit/react-native-webrtc', 'android'],
  ['react-native-incall-manager', 'android'],
])('links %s on %s', (packageName, platform) => {
  expect(Object.keys(runAutolinking('react-native-config', platform).dependencies)).toContain(packageName);
});

describe('the installed WebRTC binding', () => {
  it.each([
    ['ios/RCTWebRTC/WebRTCModule+RTCMediaStream.m', '[value boolValue]'],
    ['ios/RCTWebRTC/SocketConnection.m', 'self.networkThread.isExecuting'],
    ['android/src/main/java/com/oney/WebRTCModule/MediaProjectionService.java', 'waitForForeground()'],
    ['android/src/main/java/com/oney/WebRTCModule/videoEffects/VideoEffectProcessor.java', '.isEmpty()'],
    ['android/consumer-rules.pro', 'livekit.org.jni_zero'],
  ])('has the patch for %s', async (filePath, patchedText) => {
    expect(await readFile(path.join(BINDING_DIRECTORY, filePath), 'utf8')).toContain(patchedText);
  });
});
