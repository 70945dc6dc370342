import { createBrowserConfig } from '../browser/config';

export default createBrowserConfig('media', { usesJanus: true, workers: 1 });
