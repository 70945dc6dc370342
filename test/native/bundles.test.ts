import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { MOBILE_DIRECTORY, runExpo } from '../../dev/expo';
import { SEED_HOST } from '../../dev/server/seed';

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'xinglin-bundles-'));

beforeAll(() =>
  // Hermes's compiler has no build for Linux on Arm.
  runExpo(MOBILE_DIRECTORY, ['export', '--no-bytecode', '--source-maps', '--output-dir', outputDirectory], {
    EXPO_PUBLIC_API_URL: 'https://meet.hospital.example',
    NODE_ENV: 'production',
  }),
);
afterAll(() => rm(outputDirectory, { recursive: true }));

async function readBundleFile(platform, extension) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileName = (await readdir(directory)).find(
    (name) => name.startsWith('index') && name.endsWith(extension),
  );
  return readFile(path.join(directory, fileName), 'utf8');
}

async function listSourcePaths(platform): Promise<string[]> {
  return JSON.parse(await readBundleFile(platform, '.map')).sources;
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  it('holds the phone’s WebRTC adapter', async () => {
    expect(await listSourcePaths(platform)).toContain('/apps/mobile/native/media/webRtc.ts');
  });

  it('holds no file from dev/, test/ or the server', async () => {
    const sourcePaths = await listSourcePaths(platform);

    expect(
      sourcePaths.filter((sourcePath) => /^\/(dev|test|benchmarks|apps\/server)\//.test(sourcePath)),
    ).toEqual([]);
  });

  it('holds no test login', async () => {
    expect((await readBundleFile(platform, '.js')).includes(SEED_HOST.password)).toBe(false);
  });
});
