import { getHeadlessShellOptions } from '../browser/chromium';
import { createBrowserConfig } from '../browser/config';

// Check 8 leaves one worker idle for its 60 s countdown.
export default createBrowserConfig('e2e', { workers: 3, launchOptions: getHeadlessShellOptions() });
