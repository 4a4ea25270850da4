// `npm run screenshots`: the end-to-end stacks, with the screenshot script in place of the tests.
import { defineConfig } from '@playwright/test';

import config from './playwright.config';

export default defineConfig({ ...config, testMatch: 'screens/screenshots.ts', reporter: 'dot' });
