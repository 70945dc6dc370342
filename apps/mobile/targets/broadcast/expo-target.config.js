/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'broadcast-upload',
  name: 'ScreenBroadcast',
  displayName: config.name,
  bundleIdentifier: config.ios.infoPlist.RTCScreenSharingExtension,
  deploymentTarget: '16.4',
  entitlements: { 'com.apple.security.application-groups': [config.ios.infoPlist.RTCAppGroupIdentifier] },
});
