// `npm run screenshots:readme` writes the README's strip of screens.
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../support/stack';
import { capturePage } from './capturePage';
import { CATALOG } from './catalog';
import { DEFAULT_DISPLAY, test } from './fixtures';
import type { Display } from './types';

const IMAGE_PATH = path.join(ROOT_DIRECTORY, 'docs/images/screens.png');
const DEVICE_SCALE_FACTOR = 1.25;

const ENGLISH_DISPLAY: Display = {
  ...DEFAULT_DISPLAY,
  viewport: { width: 390, height: 816 },
  safeAreaInsets: { top: 12, bottom: 16 },
  deviceScaleFactor: DEVICE_SCALE_FACTOR,
  hasBasemap: true,
};
const SPANISH_DISPLAY: Display = { ...ENGLISH_DISPLAY, language: 'es', colorScheme: 'dark' };
const DISPLAYS_BY_ENTRY = {
  'Trips-matches': ENGLISH_DISPLAY,
  'RequestDetail-incoming': ENGLISH_DISPLAY,
  'Ride-live': ENGLISH_DISPLAY,
  'Settle-unsettled': SPANISH_DISPLAY,
};

const STRIP_STYLE = `
  body { display: inline-flex; gap: 24px; margin: 0; padding: 24px; background: #e9eaef }
  img { width: 390px; border-radius: 32px; outline: 1px solid #d5d6dc }`;

/** Recompresses the PNG losslessly with the server's Pillow. */
function optimizeImage(imagePath: string): void {
  const script = [
    'import sys',
    'from PIL import Image',
    'image = Image.open(sys.argv[1]).convert("RGB")',
    'image.save(sys.argv[1], optimize=True)',
  ].join('\n');
  const options = ['-C', 'packages/server', 'run', 'python', '-c', script, imagePath];
  execFileSync('poetry', options, { cwd: ROOT_DIRECTORY });
}

test('docs/images/screens.png', async ({ browser, openEntry }) => {
  let images = '';
  for (const [entryName, display] of Object.entries(DISPLAYS_BY_ENTRY)) {
    const entry = CATALOG.find(({ name }) => name === entryName);
    if (!entry) throw new Error(`CATALOG has no entry named ${entryName}`);
    const { page } = await openEntry(entry, display);
    images += `<img src="data:image/png;base64,${(await capturePage(page)).toString('base64')}">`;
  }
  const page = await browser.newPage({ deviceScaleFactor: DEVICE_SCALE_FACTOR });
  await page.setContent(`<!doctype html><style>${STRIP_STYLE}</style>${images}`);
  await page.locator('body').screenshot({ path: IMAGE_PATH });
  optimizeImage(IMAGE_PATH);
});
