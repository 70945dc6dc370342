import { fileURLToPath } from 'node:url';
import { defineConfig } from '@playwright/test';
import { OUTPUT_DIRECTORY } from './buildPreview';
import { getLaunchOptions } from './chromium';

export function createBrowserConfig(
  suiteName,
  { usesJanus = false, workers = 2, launchOptions = getLaunchOptions() } = {},
) {
  return defineConfig<object, { usesJanus: boolean }>({
    globalSetup: fileURLToPath(new URL('buildPreview.ts', import.meta.url)),
    outputDir: `${OUTPUT_DIRECTORY}/test-results/${suiteName}`,
    reporter: 'list',
    fullyParallel: true,
    workers,
    timeout: 180_000,
    expect: { timeout: 30_000 },
    use: {
      usesJanus,
      actionTimeout: 30_000,
      screenshot: 'only-on-failure',
      launchOptions,
    },
  });
}
