import { afterEach, expect, it, vi } from 'vitest';
import easConfig from '../../apps/mobile/eas.json';

afterEach(() => vi.unstubAllEnvs());

async function loadConfig(environment) {
  Object.entries(environment).forEach(([name, value]) => vi.stubEnv(name, value));
  vi.resetModules();
  return (await import('../../apps/mobile/app.config')).default;
}

it('lets a development build reach a local server without TLS', async () => {
  const config = await loadConfig({
    ...easConfig.build.development.env,
    EXPO_PUBLIC_API_URL: 'http://192.168.1.20:4000',
  });

  expect(config.ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
});

it.each(['preview', 'production'])('refuses a %s build for a server without TLS', async (profile) => {
  await expect(
    loadConfig({ ...easConfig.build[profile].env, EXPO_PUBLIC_API_URL: 'http://meet.hospital.example' }),
  ).rejects.toThrow('needs an https:// URL');
});

it('refuses an unknown profile', async () => {
  await expect(loadConfig({ BUILD_PROFILE: 'staging' })).rejects.toThrow(
    'BUILD_PROFILE is staging; expected one of development, preview, production',
  );
});
