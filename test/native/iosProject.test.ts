import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { NativeProject } from './NativeProject';

const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

let project;
let infoPlist;

beforeAll(async () => {
  project = await NativeProject.generate('ios', { APPLICATION_ID: 'example.hospital.meet' });
  infoPlist = await project.readPlist('ios/Xinglin/Info.plist');
});
afterAll(() => project.deleteFiles());

it('explains only the permissions that the app uses', () => {
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(USAGE_KEYS);
});

describe.each([
  ['en', 'Xinglin'],
  ['zh-Hans', '杏林会诊'],
])('the %s strings', (locale, appName) => {
  it.each(['CFBundleDisplayName', ...USAGE_KEYS])('translate %s', async (key) => {
    expect(await project.readText(`ios/Xinglin/Supporting/${locale}.lproj/InfoPlist.strings`)).toMatch(
      new RegExp(`${key}"? = "${appName}`),
    );
  });
});

it('plays audio in the background', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
});

it('forbids cleartext traffic', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

it.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
  'lists all four orientations in %s',
  (key) => {
    expect(infoPlist[key]).toHaveLength(4);
  },
);

describe('the broadcast extension', () => {
  it('is embedded in the app', async () => {
    expect(await project.readText('ios/Xinglin.xcodeproj/project.pbxproj')).toContain(
      'ScreenBroadcast.appex in Embed Foundation Extensions',
    );
  });

  it('has the identifier that the picker asks for', async () => {
    expect(infoPlist.RTCScreenSharingExtension).toBe('example.hospital.meet.broadcast');
    expect(await project.readText('ios/Xinglin.xcodeproj/project.pbxproj')).toContain(
      'PRODUCT_BUNDLE_IDENTIFIER = example.hospital.meet.broadcast;',
    );
  });

  it('finds the binding’s socket in the app group', () => {
    expect(infoPlist.RTCAppGroupIdentifier).toBe('group.example.hospital.meet');
  });

  it.each(['ios/Xinglin/Xinglin.entitlements', 'ios/.targets/ScreenBroadcast/generated.entitlements'])(
    'has the app group in %s',
    async (filePath) => {
      expect(await project.readPlist(filePath)).toEqual({
        'com.apple.security.application-groups': ['group.example.hospital.meet'],
      });
    },
  );
});
