// The other tests use a production build. `npm run dev` serves a development build instead, in
// which React and the libraries run additional checks.
import path from 'node:path';

import { bookRide } from './support/arrange';
import { test as base, expect } from './support/fixtures';
import { getVisibleText } from './support/locators';
import { ROOT_DIRECTORY } from './support/stack';

// The first page load waits for Vite to prebundle the dependencies.
const COLD_START_TIMEOUT_MS = 180_000;

const test = base.extend({
  stack: async ({ stack }, use) => {
    const { createServer } = await import('vite');
    const server = await createServer({
      root: path.join(ROOT_DIRECTORY, 'packages/mobile/dev'),
      cacheDir: `../node_modules/.vite/${stack.previewPort}`,
      logLevel: 'silent',
      server: { port: 0, proxy: { '/api/': { target: stack.apiUrl } } },
    });
    await server.listen();
    await use({ ...stack, previewUrl: server.resolvedUrls!.local[0]! });
    await server.close();
  },
});

test('the development server shows a match on Trips', async ({ createUser }) => {
  test.setTimeout(COLD_START_TIMEOUT_MS);
  const rider = await createUser('Jordan', { hasBasemap: true });
  await bookRide(await createUser('Marisol'), rider);

  const page = await rider.openApp();

  await expect(getVisibleText(page, /seats? free/)).toBeVisible({ timeout: COLD_START_TIMEOUT_MS });
});
