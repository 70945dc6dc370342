import { defineConfig } from 'vitest/config';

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
        },
      },
      {
        extends: true,
        test: { name: 'native', include: ['test/native/**/*.test.ts'], hookTimeout: 900_000 },
      },
    ],
  },
});
