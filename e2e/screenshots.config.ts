// The end-to-end stacks, with the screenshot scripts in place of the tests.
import { defineConfig } from '@playwright/test';

import config from './playwright.config';

export default defineConfig({
  ...config,
  reporter: 'dot',
  projects: [
    { name: 'catalog', testMatch: 'screens/screenshots.ts' },
    { name: 'readme', testMatch: 'screens/readmeImage.ts' },
  ],
});
