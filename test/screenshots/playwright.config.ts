import { createBrowserConfig } from '../browser/config';

export default {
  ...createBrowserConfig('screenshots'),
  timeout: 600_000,
  projects: ['en', 'zh'].map((language) => ({ name: language, use: { language } })),
};
