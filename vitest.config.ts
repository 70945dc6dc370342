import { configDefaults, defineConfig } from 'vitest/config';

// These call `vi.mock`, which needs fresh modules. The other server tests share them, to load the server only once.
const ISOLATED_TESTS = [
  'apps/server/src/files/renderer/RendererPool.test.ts',
  'apps/server/src/files/uploads.test.ts',
  'apps/server/src/recordings/storage.test.ts',
];

export default defineConfig({
  test: {
    // Each worker runs a server with a connection pool, and PostgreSQL accepts 100 connections by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 20 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{packages,apps/server,test/integration,benchmarks}/**/*.test.ts'],
          exclude: [...configDefaults.exclude, ...ISOLATED_TESTS],
          isolate: false,
        },
      },
      { extends: true, test: { name: 'server-isolated', include: ISOLATED_TESTS } },
      {
        extends: true,
        test: { name: 'native', include: ['test/native/**/*.test.ts'], hookTimeout: 900_000 },
      },
    ],
  },
});
