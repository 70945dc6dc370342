import { createBrowserConfig } from '../browser/config';

export default createBrowserConfig('e2e');
